// Work on a trip grows with its items, and would hold up every other request. So only small trips
// are opened on the main thread. A larger one is opened in a thread that has its own connection to
// the database, and that it shares only with trips of about its size. Nothing but a task's arguments
// and its result pass between threads.
import { Piscina } from 'piscina';
import { MINUTE_MS } from '#core/time';
import { HttpError } from '../errors.js';
import { orLog } from '../log.js';

const tasks = new Map();

/** The threads for `config.threadSizes`. The first is kept ready, since Building waits for it. */
export const startTripThreads = (config, log) =>
  config.threadSizes.map((fromItems, at) => {
    const pool = new Piscina({
      filename: new URL('tripThread.js', import.meta.url).href,
      workerData: config,
      minThreads: at === 0 ? 1 : 0,
      maxThreads: 1,
      idleTimeout: 10 * MINUTE_MS,
      // Tasks take turns as requests do, so the thread's event loop must never sleep.
      concurrentTasksPerWorker: Infinity,
      atomics: 'disabled',
    });
    // A thread that dies between tasks is replaced. Without a listener it would end the server.
    return { fromItems, pool: pool.on('error', orLog(log, 'a thread failed')) };
  });

/** A trip's items, with those that it holds for Undo. */
export async function countItems(db, tripId) {
  const removed = db('media').where({ trip_id: tripId, audience: 'nobody' }).count('*');
  const row = await db('trips').where({ id: tripId }).first('summary', { removed });
  return row ? JSON.parse(row.summary).itemCount + row.removed : 0;
}

/**
 * Makes `task(context, tripId, ...args)` run in its trip's thread. All that opens a trip is such a task.
 * @param {string} moduleUrl The module that makes this call.
 * @param {Function} task A named function, whose arguments and result are plain data.
 * @param {Function} [countFurther] Given `(db, ...args)`, counts the task's items beyond its trip's.
 */
export function inTripThread(moduleUrl, task, countFurther = () => 0) {
  const key = `${moduleUrl} ${task.name}`;
  tasks.set(key, task);

  return async (context, tripId, ...args) => {
    const { db, threads } = context;
    const size = (await countItems(db, tripId)) + (await countFurther(db, ...args));
    const thread = threads.findLast(({ fromItems }) => size >= fromItems);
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
