// Animations and lists update themselves from timers, which fire between a test's steps and so
// outside `act`. Here they update at once, as part of the step that caused it.
import { Platform } from 'react-native';

Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

jest.mock('@react-native/virtualized-lists/Lists/VirtualizedList', () => {
  const actual = jest.requireActual('@react-native/virtualized-lists/Lists/VirtualizedList');
  actual.default.prototype._scheduleCellsToRenderUpdate = function updateAtOnce() {
    this._updateCellsToRender();
  };
  return actual;
});
