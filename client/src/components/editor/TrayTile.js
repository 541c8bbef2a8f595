import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { trayTileStyles as styles } from '../../styles/editor';
import { takenWords } from '../../utils/routeWords';
import { routeShape } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { StackCount } from '../photos/StackCount';
import { TripPhoto } from '../photos/TripPhoto';
import { CheckMark } from '../picker/CheckMark';

export function TrayTile({ route, item, isSelected, disabled, ...rest }) {
  const taken = item.takenAt === null && item.fileName ? item.fileName : takenWords(route, item);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`Photo, ${taken}`}
      style={styles.tile}
      testID="tray-photo"
      disabled={disabled}
      {...rest}
    >
      <View>
        <TripPhoto tripId={route.id} item={item} size="thumb" style={styles.photo} />
        <StackCount item={item} />
      </View>
      {disabled ? null : (
        <View style={styles.check}>
          <CheckMark isChecked={isSelected} onPhoto />
        </View>
      )}
      <Text style={styles.caption} numberOfLines={1} ellipsizeMode="head">
        {taken}
      </Text>
    </Touchable>
  );
}

TrayTile.propTypes = {
  route: routeShape.isRequired,
  item: PropTypes.object.isRequired,
  isSelected: PropTypes.bool.isRequired,
  disabled: PropTypes.bool.isRequired,
};
