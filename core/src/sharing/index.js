export { accessTo } from './access.js';
export { buildExportRoute } from './exportRoute.js';
export { buildOutsiderRoute, findOutsiderTitle } from './outsiderRoute.js';
export { foldName } from './people.js';
export { summarize } from './summary.js';
export { MAGNET_MIN_PHOTOS, listMagnets } from './magnets.js';
export { publishObstacle, VISIBILITIES } from './publishing.js';
