import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { bannerStyles as styles } from '../../styles/picker';
import { text } from '../../theme';
import { Button } from '../common/Button';

export function Banner({ message, action, onPress, testID }) {
  return (
    <View style={styles.banner} testID={testID}>
      <Text style={[text.secondary, styles.message]}>{message}</Text>
      {action ? <Button kind="text" label={action} onPress={onPress} /> : null}
    </View>
  );
}

Banner.propTypes = {
  message: PropTypes.string.isRequired,
  action: PropTypes.string,
  onPress: PropTypes.func.isRequired,
  testID: PropTypes.string,
};
