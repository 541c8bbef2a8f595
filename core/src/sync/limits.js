export const MAX_EDITS_PER_CALL = 50;
export const MAX_SLOTS_PER_CALL = 100;

/** The longer side, in pixels, of the two copies that the server keeps of a picture. */
export const PICTURE_SIDES = { full: 2048, thumb: 480 };
