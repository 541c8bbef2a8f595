import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { photoViewerStyles as styles } from '../../styles/editor';
import { colors } from '../../theme';
import { placementWords, takenWords } from '../../utils/routeWords';
import { editorShape } from '../../utils/shapes';
import { IconButton } from '../common/IconButton';
import { Overlay } from '../common/Overlay';
import { TripPhoto } from '../photos/TripPhoto';
import { ActionBar } from './ActionBar';
import { photoActions } from './photoActions';

const SWIPE_PX = 40;

/** One photo, large, among the others of its stop or of the tray. */
export function PhotoViewer({ editor, itemId }) {
  const { route, close } = editor;
  const item = route.items[itemId];
  useEffect(() => {
    if (!item) close();
  });
  if (!item) return null;

  const stop = editor.stopById(item.stopId);
  const ids = stop?.itemIds ?? route.trayItemIds;
  const at = ids.indexOf(itemId);
  const step = (by) => editor.replace('photo', { itemId: ids[at + by] ?? itemId });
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
            {at + 1} of {ids.length} · {stop?.name ?? 'Needs placing'}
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
          <Text style={styles.placement}>{placementWords(item)}</Text>
          <Text style={styles.detail}>
            {[takenWords(route, item), item.camera].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <ActionBar
          color={colors.onPrimary}
          actions={photoActions(editor, item, () => step(at === ids.length - 1 ? -1 : 1))}
        />
      </SafeAreaView>
    </Overlay>
  );
}

PhotoViewer.propTypes = { editor: editorShape.isRequired, itemId: PropTypes.string.isRequired };
