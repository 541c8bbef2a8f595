export { openColumns } from './columns.js';
export { openGazetteer } from './gazetteer.js';
export { MAX_QUERY_LENGTH } from './search.js';
export { listSights } from './sights.js';
