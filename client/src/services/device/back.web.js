import pull from 'lodash/pull';

const listeners = [];

// While capturing, because a text field keeps its keys from bubbling.
document.addEventListener(
  'keydown',
  ({ key, isComposing }) => {
    if (key === 'Escape' && !isComposing) listeners.at(-1)?.();
  },
  { capture: true },
);

/** Calls `goBack` for the Escape key, until the returned function is called. */
export function listenForBack(goBack) {
  listeners.push(goBack);
  return () => void pull(listeners, goBack);
}
