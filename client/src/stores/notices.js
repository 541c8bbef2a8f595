import { create } from 'zustand';

export const useNotices = create(() => ({ notice: null }));

/** Shows one short message at the foot of the app, with an optional `{ label, onPress }`. */
export const notify = (message, action) => useNotices.setState({ notice: { message, action } });

export const dismissNotice = () => useNotices.setState({ notice: null });
