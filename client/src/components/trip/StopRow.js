import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { stopRowStyles as styles } from '../../styles/trip';
import { text } from '../../theme';
import { stopDetail } from '../../utils/routeWords';
import { routeShape } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { PhotoStrip } from './PhotoStrip';
import { StopBadge } from './StopBadge';

export function StopRow({ route, stop, isSelected, onStopPress, onPhotoPress, onPhotosPress }) {
  const Head = onStopPress ? Touchable : View;
  return (
    <View style={[styles.row, isSelected && styles.selected]} testID={`stop-${stop.order}`}>
      <Head
        style={styles.head}
        aria-label={`Stop ${stop.order + 1}, ${stop.name}, ${stopDetail(stop)}`}
        aria-expanded={onStopPress && isSelected}
        onPress={onStopPress && (() => onStopPress(stop))}
        testID={`stop-head-${stop.order}`}
      >
        <StopBadge order={stop.order} isSelected={isSelected} />
        <View style={styles.words}>
          <Text style={text.heading} numberOfLines={1} testID="stop-name">
            {stop.name}
          </Text>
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
