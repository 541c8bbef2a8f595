export { readingFromExif } from './exif.js';
export { isMediaFile, kindOfFile, looksLikeScreenshot } from './fileNames.js';
export { withoutLiveClips } from './liveClips.js';
export { findRawPreview, readOrientation } from './photos/facts.js';
export { readMedia } from './readMedia.js';
export { indexSidecars, isSidecar } from './sidecars/names.js';
export { openSidecars } from './sidecars/sidecars.js';
