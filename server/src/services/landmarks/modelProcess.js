// The process that holds the model. It answers each `{ source, picture }` with one message.
import { loadClassifier } from './classifier.js';

let classify;

async function answer({ source, picture }) {
  try {
    classify ??= await loadClassifier(source);
    return { result: await classify(picture) };
  } catch (error) {
    return { isLoaded: Boolean(classify), reason: error.message };
  }
}

process.on('message', async (request) => process.send(await answer(request)));
for (const end of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(end, () => process.exit());
