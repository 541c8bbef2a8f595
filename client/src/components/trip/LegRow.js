import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { TRANSPORT_MODES } from '../../data/transportModes';
import { legRowStyles as styles } from '../../styles/trip';
import { colors, text } from '../../theme';
import { formatKm } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

function describePause([before, after]) {
  const words = after - before > 1 ? `${after - before} days later` : 'Overnight';
  return { icon: 'moon', words, testID: 'leg-overnight' };
}

function describeLeg({ mode, distanceKm }) {
  const { icon, label } = TRANSPORT_MODES[mode];
  // Non-members get whole kilometres, so for them a short walk has no length.
  const words = distanceKm < 0.05 ? label : `${label} · ${formatKm(distanceKm)}`;
  return { icon, words, testID: `leg-icon-${mode}` };
}

/** The row before `stop`: its leg or, if there is none, the `days` between two stays in one place. */
export function LegRow({ leg, stop, days, onLegPress }) {
  const { icon, words, testID } = leg ? describeLeg(leg) : describePause(days);
  const onPress = leg && onLegPress && (() => onLegPress(leg));
  const Row = onPress ? Touchable : View;
  return (
    <Row
      style={styles.row}
      aria-label={leg && `${words}, to ${stop.name}`}
      onPress={onPress}
      testID={`leg-${stop.order - 1}`}
    >
      <View style={styles.track}>
        <View style={styles.line} />
        <Icon name={icon} testID={testID} />
        <View style={styles.line} />
      </View>
      <Text style={text.secondary}>{words}</Text>
      {onPress ? <Icon name="chevron-down" size={14} color={colors.secondary} /> : null}
    </Row>
  );
}

LegRow.propTypes = {
  leg: PropTypes.object,
  stop: PropTypes.object.isRequired,
  days: PropTypes.arrayOf(PropTypes.number),
  onLegPress: PropTypes.func,
};
