import { orLog } from '../log.js';
import { hashText } from './digest.js';

/** A store for express-rate-limit in the database, so that all servers keep one count. */
export function attemptCounter({ db, log }, prefix, windowMs) {
  const toRow = (key) => ({ key: hashText(`${prefix} ${key}`) });
  return {
    prefix,
    async increment(key) {
      const now = Date.now();
      await db('attempts').where('reset_at', '<=', now).delete();
      const [row] = await db('attempts')
        .insert({ ...toRow(key), hits: 1, reset_at: now + windowMs })
        .onConflict('key')
        .merge({ hits: db.raw('attempts.hits + 1') })
        .returning(['hits', 'reset_at']);
      return { totalHits: row.hits, resetTime: new Date(row.reset_at) };
    },
    // This runs after the answer has gone. If it fails, one good attempt stays counted.
    decrement: (key) =>
      db('attempts')
        .where(toRow(key))
        .decrement('hits')
        .catch(orLog(log, 'an attempt stays counted')),
    resetKey: (key) => db('attempts').where(toRow(key)).delete(),
  };
}
