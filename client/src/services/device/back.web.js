import pull from 'lodash/pull';

const listeners = [];

// Listens in the capture phase, because a text field stops its key events from bubbling.
document.addEventListener(
  'keydown',
  ({ key, isComposing }) => {
    if (key === 'Escape' && !isComposing) listeners.at(-1)?.();
  },
  { capture: true },
);

window.navigation?.addEventListener('navigate', (event) => {
  const { index } = event.destination;
  const isBack = event.userInitiated && index >= 0 && index < window.navigation.currentEntry.index;
  if (!isBack || !event.cancelable || listeners.length === 0) return;
  event.preventDefault();
  listeners.at(-1)();
});

/** Calls `goBack` for the Escape key and the browser's Back, until the returned function is called. */
export function listenForBack(goBack) {
  listeners.push(goBack);
  return () => void pull(listeners, goBack);
}
