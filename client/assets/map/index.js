// Written by scripts/data/map.js.
export const MAP_PACKS = {
  '0-0-0': () => require('./0-0-0.bin'),
  '2-0-0': () => require('./2-0-0.bin'),
  '4-0-0': () => require('./4-0-0.bin'),
};
