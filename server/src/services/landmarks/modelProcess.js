// The process that holds the model. It answers each `{ source, picture }` with one message, before
// which it may send `{ progress }` of the model's download.
import throttle from 'lodash/throttle.js';
import { loadClassifier } from './classifier.js';

const PROGRESS_EVERY_MS = 1000;

// A send fails only when the server has stopped, and then nobody waits for it.
const tell = (message) => process.send(message, (error) => error && process.exit());
const tellProgress = throttle((progress) => tell({ progress }), PROGRESS_EVERY_MS, {
  trailing: false,
});

let classify;

async function answer({ source, picture }) {
  try {
    classify ??= await loadClassifier(source, tellProgress);
    return { result: await classify(picture) };
  } catch (error) {
    return { isLoaded: Boolean(classify), reason: error.message };
  }
}

process.on('message', async (request) => tell(await answer(request)));
for (const end of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(end, () => process.exit());
