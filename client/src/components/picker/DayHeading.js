import { format } from 'date-fns/format';
import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { dayHeadingStyles as styles } from '../../styles/picker';
import { text } from '../../theme';
import { Touchable } from '../common/Touchable';
import { CheckMark } from './CheckMark';

export function DayHeading({ assets, height, isSelected, onToggle }) {
  const [{ createdAt }] = assets;
  const day = createdAt === null ? 'No date' : format(createdAt, 'EEE d MMM yyyy');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`Whole day: ${day}`}
      style={[styles.heading, { height }]}
      onPress={() => onToggle(assets)}
      testID="day-heading"
    >
      <Text style={[text.heading, styles.day]} numberOfLines={1}>
        {day}
      </Text>
      <Text style={text.secondary}>Whole day</Text>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

DayHeading.propTypes = {
  assets: PropTypes.array.isRequired,
  height: PropTypes.number.isRequired,
  isSelected: PropTypes.bool.isRequired,
  onToggle: PropTypes.func.isRequired,
};
