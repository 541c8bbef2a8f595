import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { TRANSPORT_MODES } from '../../data/transportModes';
import { legRowStyles as styles } from '../../styles/trip';
import { colors, text } from '../../theme';
import { formatKm } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const NIGHT = { icon: 'moon', words: 'Overnight', testID: 'leg-overnight' };

function describeLeg({ mode, distanceKm }) {
  const { icon, label } = TRANSPORT_MODES[mode];
  return { icon, words: `${label} · ${formatKm(distanceKm)}`, testID: `leg-icon-${mode}` };
}

/** The row before `stop`: its leg or, if there is none, a night spent in the same place. */
export function LegRow({ leg, stop, onLegPress }) {
  const { icon, words, testID } = leg ? describeLeg(leg) : NIGHT;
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
  onLegPress: PropTypes.func,
};
