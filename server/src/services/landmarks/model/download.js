import { createWriteStream, existsSync, rmSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

async function download(url, file) {
  const response = await fetch(url).catch((error) => {
    throw new Error(`Could not reach ${url}: ${error.cause?.message ?? error.message}.`);
  });
  if (!response.ok) throw new Error(`Could not download ${url}: status ${response.status}.`);
  await mkdir(path.dirname(file), { recursive: true });
  // A file gets its final name only when complete, even if two servers share the folder.
  const partial = `${file}.${process.pid}.partial`;
  process.once('exit', () => rmSync(partial, { force: true }));
  await pipeline(response.body, createWriteStream(partial)).catch((error) => {
    throw new Error(`The download of ${url} broke off: ${error.message}.`);
  });
  await rename(partial, file);
}

/** Sees that `folder` holds a model's files. Missing ones come from `url`, where there is one. */
export async function provideFiles(names, { folder, url }) {
  for (const name of names) {
    const file = path.join(folder, name);
    if (existsSync(file)) continue;
    if (!url) throw new Error(`The model's folder ${folder} has no ${name}.`);
    await download(`${url}/${name}`, file);
  }
}
