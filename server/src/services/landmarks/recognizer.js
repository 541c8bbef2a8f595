import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { MINUTE_MS } from '#core/time';

const IDLE_MS = 10 * MINUTE_MS;

/** There is no working model now. The picture is not at fault, so a later try may succeed. */
export class RecognitionUnavailable extends Error {}

const startProcess = () =>
  fork(new URL('modelProcess.js', import.meta.url), {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });

function ask(child, request, onProgress) {
  return new Promise((resolve) => {
    const settle = (answer) => {
      child.off('message', onMessage).off('exit', onEnd).off('error', onEnd);
      resolve(answer);
    };
    const onMessage = (message) =>
      'progress' in message ? onProgress?.(message.progress) : settle(message);
    const onEnd = () => settle({ isLoaded: false, reason: "The model's process stopped." });
    child.on('message', onMessage).on('exit', onEnd).on('error', onEnd);
    child.send(request, (error) => error && onEnd());
  });
}

/**
 * Recognizes landmarks with the model of `source` (`{ folder, url }`). The model lives in a process
 * of its own, started on first use and ended when idle, so that its time, its memory and a crash
 * of its native code never touch a request. `onProgress` follows the model's download, from 0 to 1.
 */
export function createRecognizer(source, onProgress) {
  const oneAtATime = pLimit(1);
  let child = null;
  let idleTimer;

  function close() {
    clearTimeout(idleTimer);
    child?.kill();
    child = null;
  }

  async function recognize(picture) {
    clearTimeout(idleTimer);
    if (!child?.connected) child = startProcess();
    const { result, isLoaded, reason } = await ask(child, { source, picture }, onProgress);
    if (!result && !isLoaded) {
      close();
      throw new RecognitionUnavailable(reason);
    }
    idleTimer = setTimeout(close, IDLE_MS).unref();
    if (!result)
      throw new Error('It cannot be read as a JPEG, PNG, WebP or AVIF picture.', { cause: reason });
    return result;
  }

  return {
    /** `{ landmark, confidence }` for the bytes of a picture; `landmark` is null unless sure. */
    recognize: (picture) => oneAtATime(recognize, picture),
    close,
  };
}
