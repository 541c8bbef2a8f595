import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { loadingScreenStyles as styles } from '../styles/common';
import { colors } from '../theme';

export function LoadingScreen() {
  return (
    <View style={styles.page} testID="loading">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.onPrimary} />
    </View>
  );
}
