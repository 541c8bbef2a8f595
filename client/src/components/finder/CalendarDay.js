import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { calendarDayStyles as styles } from '../../styles/finder';
import { text } from '../../theme';
import { formatDate } from '../../utils/format';
import { Touchable } from '../common/Touchable';

/** The calendar's own days are too small for a thumb. */
export function CalendarDay({ date, marking, state, onPress }) {
  const isDisabled = state === 'disabled';
  return (
    <Touchable
      repeats
      aria-label={formatDate(date.dateString, 'd MMMM yyyy')}
      isSelected={Boolean(marking)}
      disabled={isDisabled}
      style={[styles.day, marking && styles.inside, marking?.isEnd && styles.end]}
      onPress={() => onPress(date)}
    >
      <Text style={[text.body, isDisabled && styles.disabled, marking?.isEnd && styles.endText]}>
        {date.day}
      </Text>
    </Touchable>
  );
}

CalendarDay.propTypes = {
  date: PropTypes.object.isRequired,
  marking: PropTypes.object,
  state: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};
