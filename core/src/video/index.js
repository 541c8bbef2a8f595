export * from './options.js';
export { momentAt, timelineOf } from './timeline.js';
