import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/common/ErrorBoundary';
import { DiskFull } from '../../src/services/device/diskFull';
import { orLog } from '../../src/utils/errors';
import { renderInApp } from '../support/render';

let logged;
beforeEach(() => (logged = jest.spyOn(console, 'error').mockImplementation(() => {})));
afterEach(() => logged.mockRestore());

test('a render error is logged, and shows a card with a way back', () => {
  const fault = new Error('No such stop');
  let isBroken = true;
  function Screen() {
    if (isBroken) throw fault;
    return <Text>Trips</Text>;
  }
  renderInApp(
    <ErrorBoundary label="Go back" onLeave={() => (isBroken = false)}>
      <Screen />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(logged).toHaveBeenCalledWith('A screen failed', fault);

  fireEvent.press(screen.getByText('Go back'));
  expect(screen.getByText('Trips')).toBeOnTheScreen();
});

test('a caught error is logged unless it is one of everyday use', () => {
  const fault = new TypeError('Not a function');
  expect([new DiskFull(), fault].map(orLog('Saving', 'fallback'))).toEqual([
    'fallback',
    'fallback',
  ]);
  expect(logged.mock.calls).toEqual([['Saving', fault]]);
});
