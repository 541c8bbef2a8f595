export { createCamera } from './camera.js';
export * from './cover.js';
export { layOutFrame } from './layout.js';
export * from './motion.js';
export * from './options.js';
export { momentAt, listPhotoIds, buildTimeline } from './timeline.js';
