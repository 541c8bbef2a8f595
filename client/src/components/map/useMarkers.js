import { useMemo } from 'react';
import { markersAt, photosIn } from '../../drawing/map/markers';

/** What stands on either map: `{ pins, legIcons, photos }`. Only the photos change with a pan. */
export function useMarkers(view, { route, trace, selectedStopId }) {
  const markers = useMemo(
    () => markersAt(view.zoom, { route, trace, selectedStopId }),
    [view.zoom, route, trace, selectedStopId],
  );
  return useMemo(
    () => ({ ...markers, photos: photosIn(view, { route, trace }, markers) }),
    [view, route, trace, markers],
  );
}
