import { fireEvent, screen } from '@testing-library/react-native';
import { ConfirmSheet } from '../../src/components/common/ConfirmSheet';
import { renderInApp } from '../support/render';

test('a confirmation acts only on its own button', async () => {
  const onConfirm = jest.fn();
  const onClose = jest.fn();
  const words = { title: 'Delete?', message: 'It goes for good.', confirmLabel: 'Delete' };
  renderInApp(<ConfirmSheet {...words} onConfirm={onConfirm} onClose={onClose} />);

  fireEvent.press(await screen.findByText('Cancel'));
  expect([onConfirm.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
  fireEvent.press(screen.getByText('Delete'));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
