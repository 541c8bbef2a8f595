export { accessTo } from './access.js';
export { outsiderRouteOf } from './outsiderRoute.js';
export { summaryOf } from './summary.js';
