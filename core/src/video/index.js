export { createCamera } from './camera.js';
export { frameOf } from './layout.js';
export * from './motion.js';
export * from './options.js';
export { momentAt, photoIdsOf, timelineOf } from './timeline.js';
