export { openGazetteer } from './gazetteer.js';
