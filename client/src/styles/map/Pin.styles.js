import { StyleSheet } from 'react-native';
import { colors, fonts, TOUCH_SIZE } from '../../theme';

const centred = { alignItems: 'center', justifyContent: 'center' };
const lift = { boxShadow: `0 1px 3px ${colors.scrim}` };
const disc = (size) => ({ ...centred, borderRadius: size / 2, height: size, width: size });

export const styles = StyleSheet.create({
  frame: { ...centred, height: TOUCH_SIZE, width: TOUCH_SIZE },
  dot: { ...disc(28), ...lift, borderWidth: 2.5 },
  selected: { ...disc(36), borderWidth: 4 },
  number: { fontFamily: fonts.bold, fontSize: 12 },
  long: { fontSize: 10 },
  badge: {
    ...centred,
    ...lift,
    borderRadius: 8,
    height: 15,
    minWidth: 15,
    paddingHorizontal: 3,
    position: 'absolute',
    right: 1,
    top: 1,
  },
  count: { fontFamily: fonts.bold, fontSize: 9 },
  hidden: { opacity: 0 },
  legIcon: { ...disc(24), borderWidth: 1.5 },
});
