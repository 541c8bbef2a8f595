import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { stopRowStyles as styles } from '../../styles/trip';
import { text } from '../../theme';
import { listSights, stopDetail } from '../../utils/routeWords';
import { routeShape } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { PhotoStrip } from './PhotoStrip';
import { StopBadge } from './StopBadge';

// The row's padding and its badge, and a wide letter of the name and of the detail.
const BESIDE_WORDS_PX = 78;
const LETTER_PX = { name: 8.8, detail: 6.9 };

/** The lines that a stop's words get. The list needs to know before they are laid out. */
export function countLines(stop, { width, fontScale }) {
  const count = (words, letterPx) =>
    words.length * letterPx * fontScale > width - BESIDE_WORDS_PX ? 2 : 1;
  return {
    name: count(stop.name, LETTER_PX.name),
    // A line has room for about two sights.
    sights: Math.ceil((stop.sights?.length ?? 0) / 2),
    detail: count(stopDetail(stop), LETTER_PX.detail),
  };
}

export function StopRow({
  route,
  stop,
  lines,
  isSelected,
  onStopPress,
  onPhotoPress,
  onPhotosPress,
}) {
  const Head = onStopPress ? Touchable : View;
  const sights = listSights(stop);
  const spoken = [`Stop ${stop.order + 1}`, stop.name, sights, stopDetail(stop)];
  return (
    <View style={[styles.row, isSelected && styles.selected]} testID={`stop-${stop.order}`}>
      <Head
        style={styles.head}
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-expanded={onStopPress && isSelected}
        onPress={onStopPress && (() => onStopPress(stop))}
        testID={`stop-head-${stop.order}`}
      >
        <StopBadge order={stop.order} isSelected={isSelected} />
        <View style={styles.words}>
          <Text style={text.heading} numberOfLines={lines.name} testID="stop-name">
            {stop.name}
          </Text>
          {sights ? (
            <Text style={text.secondary} numberOfLines={lines.sights} testID="stop-sights">
              {sights}
            </Text>
          ) : null}
          <Text style={text.secondary} numberOfLines={lines.detail}>
            {stopDetail(stop)}
          </Text>
        </View>
      </Head>
      <View style={styles.photos}>
        <PhotoStrip
          route={route}
          stop={stop}
          onPhotoPress={onPhotoPress}
          onMorePress={onPhotosPress && (() => onPhotosPress(stop))}
        />
      </View>
    </View>
  );
}

StopRow.propTypes = {
  route: routeShape.isRequired,
  stop: PropTypes.object.isRequired,
  lines: PropTypes.objectOf(PropTypes.number).isRequired,
  isSelected: PropTypes.bool,
  onStopPress: PropTypes.func,
  onPhotoPress: PropTypes.func,
  onPhotosPress: PropTypes.func,
};
