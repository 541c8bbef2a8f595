// What each of the threads in `tripThreads.js` runs.
import { workerData as config } from 'piscina';
import { connect } from '../database.js';
import { createLog } from '../log.js';
import { loadGazetteer } from './places.js';
import { runTask } from './tripThreads.js';

const context = { config, db: await connect(config), log: createLog(config), threads: [] };
// Loaded now, so that the first edit does not wait for them. A failure is left for a task to meet,
// since tasks would wait for ever for a thread that does not start.
await Promise.allSettled([loadGazetteer(), import('./tripEdits.js')]);

export default (call) => runTask(context, call);
