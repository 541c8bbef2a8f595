import { create } from 'zustand';

/** The ids of the sheets and viewers that lie over the app, the topmost last. */
export const useOverlays = create(() => ({ ids: [] }));

/** Puts an overlay on top, until the function that it returns is called. */
export function addOverlay(id) {
  useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useOverlays.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
}
