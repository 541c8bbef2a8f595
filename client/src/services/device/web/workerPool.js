import pull from 'lodash/pull';

/**
 * Runs jobs on up to `size` workers, the last asked first, since that is what the user has scrolled
 * to. A job gets `send(message, transfer)`, which resolves to the worker's answer. With `idleMs`,
 * workers end after that long without work, which alone gives back the memory of WebAssembly.
 */
export function createWorkerPool({ start, size, idleMs }) {
  const waiting = new Set();
  const idle = [];
  let running = 0;
  let idleTimer;

  const send = (message, transfer) =>
    new Promise((resolve, reject) => {
      const worker = idle.pop() ?? start();
      worker.onmessage = ({ data }) => {
        idle.push(worker);
        if (data.error) reject(new Error(data.error, { cause: data.cause }));
        else resolve(data.result);
      };
      worker.onerror = () => {
        worker.terminate();
        reject(new Error('The picture decoder could not be loaded.'));
      };
      worker.postMessage(message, transfer);
    });

  async function work() {
    running += 1;
    clearTimeout(idleTimer);
    while (waiting.size > 0) {
      const next = [...waiting].pop();
      waiting.delete(next);
      await next();
    }
    running -= 1;
    if (idleMs && running === 0) {
      idleTimer = setTimeout(() => idle.splice(0).forEach((worker) => worker.terminate()), idleMs);
    }
  }

  /** Starts the workers ahead of their work, while their code can still be fetched. */
  function prepare() {
    while (idle.length + running < size) {
      const worker = start();
      worker.onerror = () => pull(idle, worker);
      idle.push(worker);
    }
  }

  const add = (job, signal) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const run = () => job(send).then(resolve, reject);
      signal?.addEventListener('abort', () => waiting.delete(run) && reject(signal.reason));
      waiting.add(run);
      if (running < size) work();
    });
  return Object.assign(add, { prepare });
}
