// Work on a trip grows with its items, and would hold up every other request. So only small trips
// are opened on the main thread. A larger one is opened in a thread that has its own connection to
// the database, and that it shares only with trips of about its size. Nothing but a task's arguments
// and its result pass between threads.
import { Piscina } from 'piscina';
import { MINUTE_MS } from '#core/time';
import { HttpError } from '../errors.js';

const tasks = new Map();

/** The threads for `config.threadSizes`. The first is kept ready, since Building waits for it. */
export const startTripThreads = (config) =>
  config.threadSizes.map((fromItems, at) => ({
    fromItems,
    pool: new Piscina({
      filename: new URL('tripThread.js', import.meta.url).href,
      workerData: config,
      minThreads: at === 0 ? 1 : 0,
      maxThreads: 1,
      idleTimeout: 10 * MINUTE_MS,
      // Tasks take turns as requests do, so the thread's event loop must never sleep.
      concurrentTasksPerWorker: Infinity,
      atomics: 'disabled',
    }),
  }));

async function countItems(db, tripId) {
  const row = await db('trips').where({ id: tripId }).first('summary');
  return row ? JSON.parse(row.summary).itemCount : 0;
}

/**
 * Makes `task(context, tripId, ...args)` run in its trip's thread. All that opens a trip is such a task.
 * @param {string} moduleUrl The module that makes this call.
 * @param {Function} task A named function, whose arguments and result are plain data.
 * @param {Function} [countAdded] How many items the `args` will add to the trip.
 */
export function inTripThread(moduleUrl, task, countAdded = () => 0) {
  const key = `${moduleUrl} ${task.name}`;
  tasks.set(key, task);

  return async (context, tripId, ...args) => {
    const size = (await countItems(context.db, tripId)) + countAdded(...args);
    const thread = context.threads.findLast(({ fromItems }) => size >= fromItems);
    if (!thread) return task(context, tripId, ...args);
    const { result, failure } = await thread.pool.run({ moduleUrl, key, args: [tripId, ...args] });
    if (failure) throw Object.assign(failure.status ? new HttpError() : new Error(), failure);
    return result;
  };
}

/** The thread's side of a call. An error that it threw would arrive without its status and code. */
export async function runTask(context, { moduleUrl, key, args }) {
  await import(moduleUrl);
  try {
    return { result: await tasks.get(key)(context, ...args) };
  } catch ({ status, code, message, stack }) {
    return { failure: { status, code, message, stack } };
  }
}
