import { useMemo } from 'react';

/** The same object for as long as the view's numbers stay the same. */
export function useSteadyView({ x, y, zoom, width, height }) {
  return useMemo(() => ({ x, y, zoom, width, height }), [x, y, zoom, width, height]);
}
