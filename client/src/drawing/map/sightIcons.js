// Filled shapes, centred on 0,0, so that an SVG and a canvas draw the same icon.

/** How wide each shape is. */
export const ICON_UNITS = 12;

const ICONS = [
  {
    kinds: ['castle', 'palace'],
    shape: 'M-5 5V-5H-2.6V-2.8H-1.2V-5H1.2V-2.8H2.6V-5H5V5H1.5V1.2H-1.5V5Z',
  },
  {
    kinds: ['church'],
    shape: 'M-4 5.5V1L-.7-1.8V-3H-2V-4.3H-.7V-6H.7V-4.3H2V-3H.7V-1.8L4 1V5.5Z',
  },
  {
    kinds: ['temple', 'mosque', 'synagogue'],
    shape: 'M-5.5 5V2.5H-4Q-5.5-2 0-4L0-6L.4-3.9Q5.5-2 4 2.5H5.5V5Z',
  },
  {
    kinds: ['museum', 'ruins'],
    shape:
      'M0-5.5L5.5-2H-5.5ZM-4.5-1H-2.7V3H-4.5ZM-.9-1H.9V3H-.9ZM2.7-1H4.5V3H2.7ZM-5.5 3.6H5.5V5H-5.5Z',
  },
  {
    kinds: ['monument', 'tower', 'lighthouse', 'building'],
    shape: 'M0-6L1.6-4L2.2 3.5H4V5.5H-4V3.5H-2.2L-1.6-4Z',
  },
  { kinds: ['bridge'], shape: 'M-6-3H6V4H3.6Q3.2-.6 0-.6T-3.6 4H-6Z' },
  {
    kinds: ['park', 'garden', 'zoo', 'valley'],
    shape: 'M0-6L3.4-1.5H1.8L5 3H.9V6H-.9V3H-5L-1.8-1.5H-3.4Z',
  },
  {
    kinds: ['peak', 'pass', 'glacier', 'rock', 'gorge', 'cave', 'desert', 'viewpoint'],
    shape: 'M-6 4.5L-1.5-4.8L1.4 .6L3-1.6L6 4.5Z',
  },
  {
    kinds: ['waterfall', 'lake', 'beach', 'cape', 'island', 'spa'],
    shape:
      'M-6-2.5Q-3-6 0-3.2T6-3.8V-1.8Q3 1.6 0-1.2T-6-.5ZM-6 2.5Q-3-1 0 1.8T6 1.2V3.2Q3 6.6 0 3.8T-6 4.5Z',
  },
];
const STAR = 'M0-5.5L1.6-1.8L5.6-1.5L2.6 1.1L3.5 5L0 2.9L-3.5 5L-2.6 1.1L-5.6-1.5L-1.6-1.8Z';

/** Path data for a kind of sight. Squares, markets and the like get a star. */
export const findSightIcon = (kind) =>
  ICONS.find(({ kinds }) => kinds.includes(kind))?.shape ?? STAR;
