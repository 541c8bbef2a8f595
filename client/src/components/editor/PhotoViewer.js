import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useEffect, useMemo } from 'react';
import { Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { groupTray, listClockStays } from '#core/placing';
import { photoViewerStyles as styles } from '../../styles/editor';
import { stackLinkStyles } from '../../styles/stacks';
import { colors } from '../../theme';
import { formatCount } from '../../utils/format';
import { placementWords, takenWords } from '../../utils/routeWords';
import { editorShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Overlay } from '../common/Overlay';
import { TripPhoto } from '../photos/TripPhoto';
import { ActionBar } from './ActionBar';
import { photoActions } from './photoActions';
import { listVersions } from './StackSheet';

const SWIPE_PX = 40;

/** One photo, large, among the others of its stop or of the tray, or if it `isVersion`, of its stack. */
export function PhotoViewer({ editor, itemId, isVersion }) {
  const { trip, route, close } = editor;
  const asked = route.items[itemId];
  // Another file can become the best of its stack while it is open.
  const item = !isVersion && asked?.sameShotAs ? route.items[asked.sameShotAs] : asked;
  useEffect(() => {
    if (!item) close();
  });
  const trayIds = useMemo(
    () => groupTray(trip, route).flatMap((group) => group.itemIds),
    [trip, route],
  );
  if (!item) return null;

  const stop = editor.stopById(item.stopId);
  const shotIds = stop?.shotIds ?? trayIds;
  const ids = isVersion ? listVersions(route, item) : shotIds;
  const at = ids.indexOf(item.id);
  const step = (by) => editor.replace('photo', { itemId: ids[at + by] ?? item.id, isVersion });
  const canSetClock = editor.isMineToEdit(item) && listClockStays(trip, route, item.id).length > 0;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_PX, SWIPE_PX])
    .onEnd((event) => step(-Math.sign(event.translationX)));
  const button = (icon, label, onPress, disabled) => (
    <IconButton
      {...{ icon, label, onPress, disabled }}
      color={colors.onPrimary}
      repeats={icon !== 'close'}
    />
  );

  return (
    <Overlay onClose={close}>
      <StatusBar style="light" />
      <SafeAreaView
        role="dialog"
        aria-modal
        aria-label="Photo"
        style={styles.viewer}
        testID="photo-viewer"
      >
        <View style={styles.bar}>
          {button('close', 'Close', close)}
          <Text style={styles.title} numberOfLines={1}>
            {at + 1} of {ids.length} ·{' '}
            {(isVersion && item.fileName) || (stop?.name ?? 'Needs placing')}
          </Text>
          {button('chevron-back', 'Previous photo', () => step(-1), at === 0)}
          {button('chevron-forward', 'Next photo', () => step(1), at === ids.length - 1)}
        </View>
        <GestureDetector gesture={swipe}>
          <View style={styles.stage} collapsable={false}>
            <TripPhoto
              key={item.id}
              tripId={route.id}
              item={item}
              size="full"
              contentFit="contain"
              style={styles.photo}
            />
          </View>
        </GestureDetector>
        <View style={styles.caption}>
          <View style={styles.words}>
            <Text style={styles.placement}>{placementWords(item)}</Text>
            <Text style={styles.detail}>
              {[takenWords(route, item), item.camera].filter(Boolean).join(' · ')}
            </Text>
            {item.stackIds && !isVersion ? (
              <Chip
                icon="layers-outline"
                label={formatCount(item.stackIds.length, 'version')}
                style={stackLinkStyles.link}
                onPress={() => editor.open('stack', { itemIds: item.stackIds })}
              />
            ) : null}
          </View>
          {canSetClock ? (
            <Button
              kind="text"
              compact
              textColor={colors.onPrimary}
              label="Wrong time?"
              onPress={() => editor.open('takenAt', { itemIds: [item.id] })}
            />
          ) : null}
        </View>
        <ActionBar
          color={colors.onPrimary}
          actions={photoActions(editor, item, {
            isVersion,
            onRemove: () => step(at === ids.length - 1 ? -1 : 1),
          })}
        />
      </SafeAreaView>
    </Overlay>
  );
}

PhotoViewer.propTypes = {
  editor: editorShape.isRequired,
  itemId: PropTypes.string.isRequired,
  isVersion: PropTypes.bool,
};
