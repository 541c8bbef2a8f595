import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../src/components/common/Button';
import { IconButton } from '../../src/components/common/IconButton';
import { renderInApp } from '../support/render';

let now = 0;
let pressed;

function tap(label, afterMs, pageX = 100) {
  now += afterMs;
  const nativeEvent = { pageX, pageY: 500, timestamp: now };
  fireEvent.press(screen.getByLabelText(label), { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  pressed = [];
  const named = (label) => ({ label, 'aria-label': label, onPress: () => pressed.push(label) });
  renderInApp(
    <>
      <IconButton icon="trash" {...named('Remove')} />
      <IconButton icon="add" repeats {...named('Next')} />
      <Button {...named('Save')} />
    </>,
  );
});

test.each(['Remove', 'Save'])('a double tap presses %s once, and a later tap again', (label) => {
  tap(label, 5000);
  tap(label, 150, 108);
  expect(pressed).toEqual([label]);
  tap(label, 400);
  expect(pressed).toEqual([label, label]);
});

test('the second tap does not press what has come under the finger, but one elsewhere does', () => {
  tap('Save', 5000);
  tap('Next', 100);
  tap('Remove', 100, 200);
  expect(pressed).toEqual(['Save', 'Remove']);
});

test('a button that repeats takes every tap', () => {
  for (const afterMs of [5000, 100, 100]) tap('Next', afterMs);
  expect(pressed).toHaveLength(3);
});
