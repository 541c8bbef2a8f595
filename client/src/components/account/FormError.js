import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { formErrorStyles as styles } from '../../styles/account';
import { colors, text } from '../../theme';
import { Icon } from '../common/Icon';
import { useAnnouncement } from '../common/useAnnouncement';

export function FormError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.box}>
      <Icon name="alert-circle" color={colors.error} />
      <Text style={[text.label, styles.message]}>{message}</Text>
    </View>
  );
}

FormError.propTypes = { message: PropTypes.string };
