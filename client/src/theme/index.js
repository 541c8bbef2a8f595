import { colors } from './colors';

export { colors };

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_800ExtraBold',
};

export const text = {
  header: { fontFamily: fonts.bold, fontSize: 28, color: colors.onPrimary },
  title: { fontFamily: fonts.bold, fontSize: 20, color: colors.title },
  heading: { fontFamily: fonts.bold, fontSize: 15, color: colors.title },
  label: { fontFamily: fonts.semibold, fontSize: 13, color: colors.title },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, color: colors.title },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.secondary },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { chip: 10, button: 12, input: 14, sheet: 20 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const shadow = { boxShadow: `0 2px 12px ${colors.shadow}` };
export const pressed = { opacity: 0.6 };

/** The white surface of sheets and cards. */
export const card = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderRadius: radius.sheet,
  borderWidth: 1,
  ...shadow,
};
export const bottomCard = { ...card, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

export const row = { alignItems: 'center', flexDirection: 'row' };
export const centred = { alignItems: 'center', justifyContent: 'center' };
export const disc = (size) => ({ ...centred, borderRadius: size / 2, height: size, width: size });
