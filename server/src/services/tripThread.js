// What each of the threads in `tripThreads.js` runs.
import { workerData as config } from 'piscina';
import { connect } from '../database.js';
import { loadGazetteer } from './places.js';
import { runTask } from './tripThreads.js';

const context = { config, db: await connect(config), threads: [] };
// Loaded now, so that the first edit does not wait for them.
await Promise.all([loadGazetteer(), import('./tripEdits.js')]);

export default (call) => runTask(context, call);
