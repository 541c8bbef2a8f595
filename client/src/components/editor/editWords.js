const NAMES = {
  mergeStops: 'merging stops',
  moveItems: 'placing photos',
  orderPhotos: 'reordering photos',
  pinItems: 'placing photos',
  removeItems: 'removing photos',
  renameStop: 'renaming a stop',
  setCover: 'setting the cover',
  setFavorite: 'changing a favorite',
  setMode: 'changing the transport',
  setTitle: 'renaming the trip',
  shiftClock: "shifting a camera's clock",
  splitStop: 'splitting a stop',
};

/** Says what Undo took back, which may lie far from the rows in sight. */
export const undoneWords = ({ type }) => `Undone: ${NAMES[type]}.`;
