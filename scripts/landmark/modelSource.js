import path from 'node:path';
import dotenv from 'dotenv';
import { readConfig } from '../../server/src/config.js';
import { ROOT } from '../setup/run.js';

/** Where the server, with the same settings, takes its model from. */
export function modelSource() {
  dotenv.config({ path: path.join(ROOT, '.env'), quiet: true });
  return readConfig(process.env).landmarkModel;
}
