// Animations and lists update themselves from timers, which fire between a test's steps and so
// outside `act`. Here they update at once, as part of the step that caused it.
import { notifyManager } from '@tanstack/react-query';
import { act } from 'react';
import { Platform } from 'react-native';

Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

jest.mock('@react-native/virtualized-lists/Lists/VirtualizedList', () => {
  const actual = jest.requireActual('@react-native/virtualized-lists/Lists/VirtualizedList');
  actual.default.prototype._scheduleCellsToRenderUpdate = function updateAtOnce() {
    this._updateCellsToRender();
  };
  return actual;
});

// A query's answer comes whenever the stand-in server gives it.
notifyManager.setNotifyFunction((notify) =>
  globalThis.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify(),
);
