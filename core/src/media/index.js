export { readingFromExif } from './exif.js';
export { kindOfFile, looksLikeScreenshot } from './fileNames.js';
export { withoutLiveClips } from './liveClips.js';
export { readOrientation } from './photos/facts.js';
export { readMedia } from './readMedia.js';
