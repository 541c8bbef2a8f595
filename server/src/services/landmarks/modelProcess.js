// The process that holds the model. It answers each `{ source, picture }` with one message.
import { setPriority } from 'node:os';
import { loadClassifier } from './classifier.js';

const BACKGROUND_PRIORITY = 10;

let classify;

async function answer({ source, picture }) {
  try {
    classify ??= await loadClassifier(source);
    return { result: await classify(picture) };
  } catch (error) {
    return { isLoaded: Boolean(classify), reason: error.message };
  }
}

setPriority(BACKGROUND_PRIORITY);
process.on('message', async (request) => process.send(await answer(request)));
for (const end of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(end, () => process.exit());
