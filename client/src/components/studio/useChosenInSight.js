import { useCallback, useEffect, useRef, useState } from 'react';

/**
 * Props for a horizontal ScrollView or FlatList that bring the chosen entry to its middle.
 * `place` is that entry's `{ x, width }` in the content, or undefined until it is laid out.
 */
export function useChosenInSight(place) {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);
  const x = place && width > 0 ? Math.max(0, place.x + (place.width - width) / 2) : null;

  const scrollToChosen = useCallback(() => {
    if (x !== null) ref.current?.getScrollResponder().scrollTo({ x });
  }, [x]);
  useEffect(scrollToChosen, [scrollToChosen]);

  return {
    ref,
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
    // A strip cannot scroll past the content that it has so far.
    onContentSizeChange: scrollToChosen,
  };
}
