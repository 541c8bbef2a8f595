import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { styles } from '../styles/LoadingScreen.styles';
import { colors } from '../theme';

export function LoadingScreen() {
  return (
    <View style={styles.page} testID="loading">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.onPrimary} />
    </View>
  );
}
