import partition from 'lodash/partition';

/** The page sets this global as it starts, to say whether its first props had arrived. */
export const HAD_PROPS = 'stageHadFirstProps';

/**
 * A script for when the page has loaded. Android hands the first props over in a race with the
 * page, and a page that started without them never listens for more. This gives them to such a
 * page, in the form that Expo's bridge uses, and runs its code again: in a new root, and without
 * the modules that Metro would keep behind `__d`.
 */
export function writeRestartScript(props) {
  const [actions, values] = partition(Object.entries(props), ([, it]) => typeof it === 'function');
  const first = { names: actions.map(([name]) => name), props: Object.fromEntries(values) };
  return `if (window.${HAD_PROPS} === false) {
    window.${HAD_PROPS} = true;
    window.$$EXPO_INITIAL_PROPS = ${JSON.stringify(first)};
    window.__d = undefined;
    const root = document.getElementById('root');
    root.replaceWith(root.cloneNode());
    for (const { src } of document.querySelectorAll('script[src]')) {
      document.body.append(Object.assign(document.createElement('script'), { src, async: false }));
    }
  }
  true;`;
}
