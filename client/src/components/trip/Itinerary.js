import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import PropTypes from 'prop-types';
import {
  memo,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { itineraryRows } from '../../utils/itineraryRows';
import { routeShape } from '../../utils/shapes';
import { CityRow, DayRow, StayRow } from './HeadingRows';
import { LegRow } from './LegRow';
import { countLines, StopRow } from './StopRow';

// Each edit makes a new route, but a row depends only on its own stop and the trip's length.
const shownBy = ({ route, ...own }) => [own, route.dayCount];
const steady = (Row) => memo(Row, (before, now) => isEqual(shownBy(before), shownBy(now)));

// Known heights let the list jump to any stop without laying out the ones before it.
const ROWS = {
  day: { Row: steady(DayRow), height: () => 46 },
  city: { Row: steady(CityRow), height: () => 46 },
  stay: { Row: steady(StayRow), height: () => 36 },
  leg: { Row: steady(LegRow), height: () => 44 },
  night: { Row: steady(LegRow), height: () => 44 },
  stop: {
    Row: steady(StopRow),
    height: (fontScale, { name, sights, detail }) =>
      80 + (20 * name + 18 * (sights + detail)) * fontScale,
  },
};
const LEAD_IN = 44;

function measure(rows, screen) {
  let offset = 0;
  return rows.map((row, index) => {
    const lines = row.type === 'stop' ? countLines(row.stop, screen) : null;
    const length = Math.round(ROWS[row.type].height(Math.max(1, screen.fontScale), lines));
    offset += length;
    return { ...row, lines, index, length, offset: offset - length };
  });
}

/** The same handlers, as functions that last from one render to the next. */
function useSteadyHandlers(handlers) {
  const call = useLatestCallback((name, subject) => handlers[name](subject));
  const [steadyOnes] = useState(() =>
    mapValues(handlers, (handler, name) => handler && ((subject) => call(name, subject))),
  );
  return steadyOnes;
}

/**
 * The route day by day. Read-only, but for the `handlers` given: onStopPress, onLegPress,
 * onPhotoPress, onPhotosPress and onMergeCity. Its ref has `showStop(stopId)`.
 */
export function Itinerary({ ref, route: latest, header, footer, selectedStopId, ...given }) {
  // Rows are drawn in slices, apart from the task that worked out an edit.
  const route = useDeferredValue(latest);
  const handlers = useSteadyHandlers(given);
  const list = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { width, fontScale } = useWindowDimensions();
  const rows = useMemo(
    () => measure(itineraryRows(route), { width, fontScale }),
    [route, width, fontScale],
  );
  const sight = useRef({ offset: 0, height: 0 });

  function findRow(stopId) {
    const row = rows.find(({ type, stop }) => type === 'stop' && stop.id === stopId);
    return row && { top: headerHeight + row.offset, length: row.length };
  }

  function scrollTo(offset) {
    sight.current.offset = offset;
    list.current.scrollToOffset({ offset, animated: false });
  }

  /** Selecting a stop shortens the list, which must not push that stop out of sight. */
  function keepSelectionInSight({ nativeEvent: { layout } }) {
    const { offset, height } = sight.current;
    const row = findRow(selectedStopId);
    sight.current.height = layout.height;
    if (!row || row.top > offset + height || layout.height === 0) return;
    const wanted = row.top - Math.max(0, layout.height - row.length);
    if (wanted > offset) scrollTo(wanted);
  }

  // A stop that is asked for while the rows lag behind an edit is shown once they have caught up.
  const askedId = useRef(null);
  function showStop(stopId) {
    askedId.current = route === latest ? null : stopId;
    const row = findRow(stopId);
    if (!row) return;
    scrollTo(Math.max(0, row.top - clamp(sight.current.height - row.length, 0, LEAD_IN)));
  }
  useEffect(() => {
    if (askedId.current) showStop(askedId.current);
  });
  useImperativeHandle(ref, () => ({ showStop }));

  const renderRow = ({ item: { type, length, stop, lines, leg, stopCount, days } }) => {
    const { Row } = ROWS[type];
    const isSelected = stop.id === selectedStopId;
    return (
      <View style={{ height: length }}>
        <Row {...{ route, stop, lines, leg, stopCount, days, isSelected }} {...handlers} />
      </View>
    );
  };

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index].length,
        offset: headerHeight + rows[index].offset,
      })}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      onLayout={keepSelectionInSight}
      onScroll={({ nativeEvent }) => (sight.current.offset = nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
      ListFooterComponent={footer}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={7}
      aria-busy={route !== latest}
      testID="itinerary"
    />
  );
}

Itinerary.propTypes = {
  ref: PropTypes.object,
  route: routeShape.isRequired,
  header: PropTypes.node,
  footer: PropTypes.element,
  selectedStopId: PropTypes.string,
};
