import { Platform, StyleSheet } from 'react-native';
import {
  card,
  centred,
  colors,
  disc,
  fonts,
  radius,
  shadow,
  space,
  text,
  TOUCH_SIZE,
} from '../theme';

export const mapControlsStyles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-none' },
  legend: {
    alignItems: 'flex-start',
    bottom: space.xs,
    left: space.md,
    pointerEvents: 'none',
    position: 'absolute',
  },
  credit: {
    fontFamily: fonts.regular,
    fontSize: 8,
    marginTop: 2,
    borderRadius: 3,
    paddingHorizontal: 2,
  },
  aboveLogo: { bottom: 34 },
  buttons: {
    bottom: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.md,
  },
  zoom: { backgroundColor: colors.surface, borderRadius: TOUCH_SIZE / 2, ...shadow },
  divider: { backgroundColor: colors.border, height: 1, marginHorizontal: space.sm },
});

const CALLOUT_ROOM = 220;

export const ownMapStyles = StyleSheet.create({
  fill: StyleSheet.absoluteFillObject,
  layer: {
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    // Or the browser paints every shape and sets every label again on each frame of a move.
    ...Platform.select({ web: { textRendering: 'geometricPrecision', willChange: 'transform' } }),
  },
  markers: { pointerEvents: 'box-none' },
  marker: { left: -TOUCH_SIZE / 2, position: 'absolute', top: -TOUCH_SIZE / 2 },
  onTop: { zIndex: 1 },
  draft: { pointerEvents: 'none', top: 2 - TOUCH_SIZE, zIndex: 2 },
  calloutRoom: {
    alignItems: 'center',
    bottom: TOUCH_SIZE,
    left: (TOUCH_SIZE - CALLOUT_ROOM) / 2,
    pointerEvents: 'none',
    position: 'absolute',
    width: CALLOUT_ROOM,
  },
  callout: {
    ...card,
    borderRadius: radius.chip,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  calloutText: text.label,
});

const lift = { boxShadow: `0 1px 3px ${colors.scrim}` };

export const pinStyles = StyleSheet.create({
  frame: { ...centred, height: TOUCH_SIZE, width: TOUCH_SIZE },
  dot: { ...disc(28), ...lift, borderWidth: 2.5 },
  selected: { ...disc(36), borderWidth: 4 },
  portrait: { ...disc(40), ...lift, padding: 2.5 },
  wideRim: { ...disc(44), padding: 4 },
  portrayed: { borderRadius: 20, height: '100%', width: '100%' },
  onRim: {
    ...centred,
    borderRadius: 9,
    borderWidth: 1.5,
    bottom: 0,
    height: 18,
    left: 0,
    minWidth: 18,
    paddingHorizontal: 2,
    position: 'absolute',
  },
  print: { ...lift, borderRadius: 7, height: 34, padding: 2, width: 34 },
  printed: { borderRadius: 5, height: 30, width: 30 },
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

export const routeMapStyles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
});

export const scaleBarStyles = StyleSheet.create({
  plate: { borderRadius: 3, padding: 2, paddingTop: 0 },
  length: { fontFamily: fonts.semibold, fontSize: 10, marginBottom: -3, marginLeft: 5 },
  bar: { borderTopWidth: 0, borderWidth: 1.5, height: 6 },
});
