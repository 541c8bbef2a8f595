import uniq from 'lodash/uniq';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { trayHeadingStyles as styles } from '../../styles/editor';
import { text } from '../../theme';
import { formatCount, formatDate } from '../../utils/format';
import { routeShape } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { CheckMark } from '../picker/CheckMark';

/** "DSC_0100 – DSC_0133". */
function nameRun({ items }, itemIds) {
  const names = [itemIds[0], itemIds.at(-1)].map((id) => items[id].fileName?.replace(/\.\w+$/, ''));
  return uniq(names.filter(Boolean)).join(' – ');
}

/** Heads a group of the tray, and selects all of it. */
export function TrayHeading({ route, group, isSelected, disabled, onPress }) {
  const { camera, date, itemIds } = group;
  const day = date ? formatDate(date, 'EEE d MMM yyyy') : 'No date';
  const title = [day, camera].filter(Boolean).join(' · ');
  const count = formatCount(itemIds.length, 'photo');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${title}, ${count}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.heading}
      testID="tray-group"
    >
      <View style={styles.words}>
        <Text style={text.heading}>{title}</Text>
        <Text style={text.secondary} numberOfLines={1}>
          {[count, nameRun(route, itemIds)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {disabled ? null : <CheckMark isChecked={isSelected} />}
    </Touchable>
  );
}

TrayHeading.propTypes = {
  route: routeShape.isRequired,
  group: PropTypes.object.isRequired,
  isSelected: PropTypes.bool.isRequired,
  disabled: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
