import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

function filesAt(input) {
  const start = path.join(ROOT, input);
  if (!fs.existsSync(start)) return [];
  if (fs.statSync(start).isFile()) return [start];
  return fs
    .readdirSync(start, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Calls `make` unless the stamp file says that it was last done for these very inputs. */
export function whenChanged(inputs, stamp, make) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap(filesAt)) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stampFile = path.join(ROOT, stamp);
  if (fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === digest) return;
  make();
  fs.writeFileSync(stampFile, digest);
}
