import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { stackCountStyles as styles } from '../../styles/stacks';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';

/** In the corner of a thumbnail, how many files its shot has. Nothing for a single file. */
export function StackCount({ item }) {
  if (!item.stackIds) return null;
  return (
    <View style={styles.badge} testID="stack-count">
      <Icon name="layers" size={11} color={colors.onPrimary} />
      <Text style={styles.count} maxFontSizeMultiplier={1.2}>
        {item.stackIds.length}
      </Text>
    </View>
  );
}

StackCount.propTypes = { item: PropTypes.object.isRequired };
