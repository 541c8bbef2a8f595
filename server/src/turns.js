import pLimit from 'p-limit';

/** Returns `inTurn(key, work, ...args)`, which runs at most `atOnce` works of one key at a time. */
export function createTurns(atOnce) {
  const queues = new Map();
  return async (key, ...call) => {
    const queue = queues.get(key) ?? { inTurn: pLimit(atOnce), length: 0 };
    queues.set(key, queue);
    queue.length += 1;
    try {
      return await queue.inTurn(...call);
    } finally {
      queue.length -= 1;
      if (queue.length === 0) queues.delete(key);
    }
  };
}
