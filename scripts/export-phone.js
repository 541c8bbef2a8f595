import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expo } from './setup/expo.js';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'trip-route-phone-'));
// React Native ships its bytecode compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode);
fs.rmSync(folder, { recursive: true });
