export { accessTo } from './access.js';
export { outsiderRouteOf } from './outsiderRoute.js';
export { summaryOf } from './summary.js';
export { MAGNET_MIN_PHOTOS, magnetsOf } from './magnets.js';
export { publishObstacle, VISIBILITIES } from './publishing.js';
