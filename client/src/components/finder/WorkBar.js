import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { workBarStyles as styles } from '../../styles/finder';
import { text } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

/** Work that is under way, with the one button that ends it early. */
export function WorkBar({ doing, done, total, action, onPress }) {
  const count = total > 0 ? `: ${formatNumber(done)} of ${formatNumber(total)}` : '…';
  return (
    <View style={styles.bar} testID="finder-progress">
      <View style={styles.words}>
        <Text style={text.label}>{doing + count}</Text>
        <ProgressBar label={doing} progress={total > 0 ? done / total : 0} />
      </View>
      <Button kind="text" label={action} onPress={onPress} />
    </View>
  );
}

WorkBar.propTypes = {
  doing: PropTypes.string.isRequired,
  done: PropTypes.number.isRequired,
  total: PropTypes.number.isRequired,
  action: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};
