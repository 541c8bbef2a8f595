import { StyleSheet } from 'react-native';
import { colors, space, text } from '../../theme';

export const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.viewer, flex: 1 },
  bar: { alignItems: 'center', flexDirection: 'row', padding: space.sm },
  title: { ...text.heading, color: colors.onPrimary, flex: 1 },
  stage: { flex: 1 },
  photo: { backgroundColor: colors.viewer, flex: 1 },
  caption: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  placement: { ...text.heading, color: colors.onPrimary },
  detail: { ...text.secondary, color: colors.outline },
});
