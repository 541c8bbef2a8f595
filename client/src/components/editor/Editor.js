import PropTypes from 'prop-types';
import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { editorStyles as styles } from '../../styles/editor';
import { routeShape } from '../../utils/shapes';
import { RouteMap } from '../map/RouteMap';
import { Dialogs } from './Dialogs';
import { Drawer } from './Drawer';
import { EditorControls } from './EditorControls';
import { PinPrompt } from './PinPrompt';
import { likelyStop } from './placing';
import { RouteList } from './RouteList';
import { TripHeading } from './TripHeading';
import { useEditor } from './useEditor';

const CONTROLS_HEIGHT = 68;
const LOW_DRAWER_HEIGHT = 130;
const PIN_PROMPT_HEIGHT = 190;
// Time for the drawer to come back and for the tray's banner to go, which move the rows.
const SETTLE_MS = 250;

/** The drawer's resting heights, and the edges of the map that it and the controls cover. */
function useFrame(level, isPinning) {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return useMemo(() => {
    const low = LOW_DRAWER_HEIGHT + bottom;
    const middle = Math.round(height * 0.54);
    const drawer = level === 'low' ? low : middle;
    return {
      heights: { low, middle, high: height - top - CONTROLS_HEIGHT },
      insets: {
        top: top + CONTROLS_HEIGHT,
        bottom: isPinning ? PIN_PROMPT_HEIGHT + bottom : drawer,
      },
    };
  }, [height, top, bottom, level, isPinning]);
}

/** The pin that is being dropped. A photo that knows its position starts with it ready. */
function findDraftPin({ pin, itemIds }, route) {
  const located = itemIds.map((id) => route.items[id]).find((item) => item && item.lat !== null);
  return pin ?? (located && { lat: located.lat, lon: located.lon });
}

// Memoized, because the screen above renders again with every photo that is uploaded.
export const Editor = memo(function Editor({ trip, route, isOwner }) {
  const editor = useEditor({ trip, route, isOwner });
  const { dialogs } = editor;
  const [level, setLevel] = useState('middle');
  const [selectedStopId, setSelectedStopId] = useState(null);
  const itinerary = useRef(null);

  const pinning = dialogs.find(({ type }) => type === 'pin');
  const draftPin = pinning && findDraftPin(pinning, route);
  const dropPin = ({ lat, lon }) => editor.replace('pin', { ...pinning, pin: { lat, lon } });
  const { heights, insets } = useFrame(level, Boolean(pinning));
  const selectedStop = editor.stopById(selectedStopId);

  const markedId = (pinning ? likelyStop(route, pinning.itemIds) : selectedStop)?.id;
  // The controls answer a tap at once, and the map follows in tasks of its own.
  const onMap = useDeferredValue(useMemo(() => ({ route, markedId }), [route, markedId]));

  function select(stopId) {
    setSelectedStopId(stopId);
    if (stopId) setLevel('middle');
  }

  function findRow(stopId) {
    select(stopId);
    itinerary.current.showStop(stopId);
  }

  const placedStopId = editor.placed?.stop.id;
  useEffect(() => {
    if (!placedStopId) return undefined;
    select(placedStopId);
    const timer = setTimeout(() => itinerary.current.showStop(placedStopId), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [placedStopId]);

  return (
    <View style={styles.editor} testID="trip-editor">
      <RouteMap
        route={onMap.route}
        insets={insets}
        selectedStopId={onMap.markedId}
        draftPin={draftPin}
        onStopPress={pinning ? (stopId) => dropPin(editor.stopById(stopId)) : findRow}
        onPhotoPress={(itemId) =>
          pinning ? dropPin(route.items[itemId]) : editor.open('photo', { itemId })
        }
        onLegPress={pinning ? undefined : (leg) => editor.open('mode', { legId: leg.id })}
        onMapPress={pinning ? dropPin : () => select(null)}
      />
      <View style={[styles.overlay, pinning && styles.hidden]}>
        <EditorControls editor={editor} />
        <Drawer
          heights={heights}
          level={level}
          onLevelChange={setLevel}
          head={
            <TripHeading
              editor={editor}
              isExpanded={level === 'high'}
              onToggle={() => setLevel(level === 'high' ? 'middle' : 'high')}
            />
          }
        >
          <RouteList
            editor={editor}
            itineraryRef={itinerary}
            selectedStop={selectedStop}
            onSelect={select}
          />
        </Drawer>
      </View>
      {pinning ? (
        <PinPrompt editor={editor} itemIds={pinning.itemIds} pin={draftPin} />
      ) : (
        <Dialogs editor={editor} />
      )}
    </View>
  );
});

Editor.propTypes = {
  trip: PropTypes.object.isRequired,
  route: routeShape.isRequired,
  isOwner: PropTypes.bool.isRequired,
};
