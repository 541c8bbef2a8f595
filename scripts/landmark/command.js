import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import floor from 'lodash/floor.js';
import {
  createRecognizer,
  RecognitionUnavailable,
} from '../../server/src/services/landmarks/recognizer.js';
import { describeCause } from '../route/inputError.js';

const USAGE = `Usage: landmark FILE...

Prints as JSON the landmark in each JPEG, PNG, WebP or AVIF picture. The first run downloads the model.`;

async function recognizeFile(file, recognizer) {
  try {
    const { landmark, confidence } = await recognizer.recognize(await readFile(file));
    // Rounded down, so that a row without a name never shows a confidence that would earn one.
    return { file, name: landmark?.name ?? null, confidence: floor(confidence, 3) };
  } catch (error) {
    if (error instanceof RecognitionUnavailable) throw error;
    return { file, name: null, confidence: 0, error: describeCause(error) };
  }
}

/** Runs the landmark command on its arguments, and resolves to its exit code. */
export async function landmarkCommand(files, source, output = console) {
  const fail = (message) => {
    output.error(message);
    return 1;
  };
  if (files.includes('--help')) {
    output.log(USAGE);
    return 0;
  }
  if (files.length === 0) return fail(`Name at least one file.\n\n${USAGE}`);
  const missing = files.find((file) => !existsSync(file));
  if (missing !== undefined) return fail(`${missing}: There is no such file.`);

  const recognizer = createRecognizer(source);
  try {
    const rows = [];
    for (const file of files) rows.push(await recognizeFile(file, recognizer));
    output.log(JSON.stringify(rows, null, 2));
    return 0;
  } catch (error) {
    return fail(`Landmark recognition is unavailable. ${error.message}`);
  } finally {
    recognizer.close();
  }
}
