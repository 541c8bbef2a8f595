import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform, Text } from 'react-native';
import { Sheet } from '../../src/components/common/Sheet';
import { TextField } from '../../src/components/common/TextField';
import { dismissNotice, notify } from '../../src/stores/notices';
import { renderInApp } from '../support/render';

const layers = (titles, onClose = () => {}) => (
  <>
    <Text>Page</Text>
    {titles.map((title) => (
      <Sheet key={title} title={title} onClose={onClose} />
    ))}
  </>
);

const spoken = () => screen.queryAllByText(/Page|Lower|Upper/).map(({ props }) => props.children);

test('a screen reader reaches only the top layer', async () => {
  renderInApp(layers(['Lower', 'Upper']));
  await screen.findByText('Upper');
  expect(spoken()).toEqual(['Upper']);

  screen.rerender(layers(['Lower']));
  expect(spoken()).toEqual(['Lower']);
  screen.rerender(layers([]));
  expect(spoken()).toEqual(['Page']);
});

test("a sheet puts away the keyboard that would cover it, and closes on VoiceOver's escape", async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const onClose = jest.fn();
  renderInApp(layers(['Upper'], onClose));
  expect(dismiss).toHaveBeenCalledTimes(1);

  fireEvent(await screen.findByText('Upper'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a field's error is spoken, and so is a notice where no live region does that", async () => {
  const announce = AccessibilityInfo.announceForAccessibility;
  renderInApp(<TextField label="Name" error="Type a name." />);
  await act(async () => notify('Saved.'));

  const notices = Platform.OS === 'ios' ? ['Saved.'] : [];
  expect(announce.mock.calls.flat()).toEqual(['Type a name.', ...notices]);
  act(dismissNotice);
});
