import { create } from 'zustand';

/** `footerHeight` is that of the buttons at the foot of the page in view, which a notice clears. */
export const useNotices = create(() => ({ notice: null, footerHeight: 0 }));

export function keepNoticesAbove(footerHeight) {
  useNotices.setState({ footerHeight });
  return () => useNotices.setState({ footerHeight: 0 });
}

/** Shows one short message at the foot of the app, with an optional `{ label, onPress }`. */
export const notify = (message, action) => useNotices.setState({ notice: { message, action } });

export const dismissNotice = () => useNotices.setState({ notice: null });
