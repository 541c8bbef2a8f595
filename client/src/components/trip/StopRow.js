import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { stopRowStyles as styles } from '../../styles/trip';
import { text } from '../../theme';
import { listSights, stopDetail } from '../../utils/routeWords';
import { routeShape } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { PhotoStrip } from './PhotoStrip';
import { StopBadge } from './StopBadge';

/** A line has room for about two sights. */
export const countSightLines = ({ sights = [] }) => Math.ceil(sights.length / 2);

export function StopRow({ route, stop, isSelected, onStopPress, onPhotoPress, onPhotosPress }) {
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
          <Text style={text.heading} numberOfLines={1} testID="stop-name">
            {stop.name}
          </Text>
          {sights ? (
            <Text style={text.secondary} numberOfLines={countSightLines(stop)} testID="stop-sights">
              {sights}
            </Text>
          ) : null}
          <Text style={text.secondary} numberOfLines={1}>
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
  isSelected: PropTypes.bool,
  onStopPress: PropTypes.func,
  onPhotoPress: PropTypes.func,
  onPhotosPress: PropTypes.func,
};
