export { openGazetteer } from './gazetteer.js';
export { LANDMARKS } from './landmarks/index.js';
export { MAX_QUERY_LENGTH } from './search.js';
