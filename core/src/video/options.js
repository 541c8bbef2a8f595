export const MIN_LENGTH_SEC = 15;
export const MAX_LENGTH_SEC = 90;
export const MAX_PHOTOS_PER_STOP = 5;
export const FRAMES_PER_SEC = 30;

/** Frame sizes in pixels, by aspect ratio. */
export const VIDEO_FORMATS = {
  '9:16': { width: 1080, height: 1920 },
  '4:5': { width: 1080, height: 1350 },
  '1:1': { width: 1080, height: 1080 },
  '16:9': { width: 1920, height: 1080 },
};

/** Each pace makes a video at least this many times as long as the next quicker one. */
export const PACE_STEP = 1.25;

/** How many beats each kind of scene lasts, from the slowest pace to the quickest. */
export const PACES = {
  relaxed: { dive: 8, travel: 6, photo: 4, finale: 10 },
  normal: { dive: 8, travel: 4, photo: 3, finale: 8 },
  brisk: { dive: 6, travel: 3, photo: 2, finale: 8 },
  fast: { dive: 6, travel: 2, photo: 1, finale: 6 },
};
