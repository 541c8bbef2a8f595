import PropTypes from 'prop-types';
import { View } from 'react-native';
import { checkMarkStyles as styles } from '../../styles/picker';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';

export function CheckMark({ isChecked, onPhoto }) {
  return (
    <View style={[styles.ring, isChecked && styles.checked, onPhoto && styles.onPhoto]}>
      {isChecked ? <Icon name="checkmark" size={15} color={colors.onPrimary} /> : null}
    </View>
  );
}

CheckMark.propTypes = { isChecked: PropTypes.bool.isRequired, onPhoto: PropTypes.bool };
