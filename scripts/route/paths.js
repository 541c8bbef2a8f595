import fs from 'node:fs';
import path from 'node:path';
import { indexSidecars, isMediaFile, isSidecar } from '#core/media';
import { describeCause, InputError } from './inputError.js';

// Hidden folders, and those where archivers, NAS boxes and Windows keep thumbnails and deleted files.
const NOT_THE_USERS = /^(\.|__MACOSX$|@eaDir$|\$RECYCLE\.BIN$)/i;

const withSlashes = (file) => file.split(path.sep).join('/');

/** Notes a file or folder by its real path, and says whether it is new. Links cannot loop then. */
function isFirstVisit(found, realPath) {
  return !found.seen.has(realPath) && Boolean(found.seen.add(realPath));
}

function searchFolder(found, given, folder, below) {
  if (!isFirstVisit(found, folder)) return;
  // Links come last, so that a file is listed under its own name where it has one.
  const entries = fs
    .readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_THE_USERS.test(entry.name))
    .sort((a, b) => a.isSymbolicLink() - b.isSymbolicLink() || (a.name < b.name ? -1 : 1));
  for (const entry of entries) {
    const name = below + entry.name;
    try {
      const joined = path.join(folder, entry.name);
      const realPath = entry.isSymbolicLink() ? fs.realpathSync(joined) : joined;
      const target = entry.isSymbolicLink() ? fs.statSync(realPath) : entry;
      if (target.isDirectory()) searchFolder(found, given, realPath, `${name}/`);
      else if (!target.isFile()) continue;
      else if (isSidecar(name)) found.sidecars.push({ name: withSlashes(joined) });
      else if (isMediaFile(name) && isFirstVisit(found, realPath)) {
        found.files.push({ name, path: withSlashes(joined), folder: given });
      }
    } catch (error) {
      if (entry.isDirectory() || isMediaFile(name)) {
        found.skipped.push({ file: name, reason: describeCause(error) });
      }
    }
  }
}

function addFile(found, given, realPath) {
  const folder = path.dirname(realPath);
  if (!found.listed.has(folder)) {
    found.listed.add(folder);
    for (const name of fs.readdirSync(folder).filter(isSidecar)) {
      found.sidecars.push({ name: withSlashes(path.join(folder, name)) });
    }
  }
  found.files.push({
    name: path.basename(given),
    path: withSlashes(realPath),
    folder: path.dirname(given),
  });
}

function addPath(found, given) {
  const stats = fs.statSync(given);
  if (!stats.isDirectory() && !stats.isFile()) throw new Error('It is not a file or a folder.');
  const realPath = fs.realpathSync(given);
  if (stats.isDirectory()) searchFolder(found, given, realPath, '');
  else if (!isFirstVisit(found, realPath) || /\.xmp$/i.test(given)) return;
  else if (/\.json$/i.test(given)) found.lists.push({ given, name: withSlashes(realPath) });
  else addFile(found, given, realPath);
}

/** A shell's `*` names a photo's JSON too, which is then no list. */
function withoutSidecars(lists, files) {
  const findSidecars = indexSidecars(lists);
  const sidecars = new Set(files.flatMap((file) => findSidecars(file.path)));
  return lists.filter((list) => !sidecars.has(list)).map(({ given }) => given);
}

/** Cameras repeat their names, so files of one name in two folders given get their whole paths. */
function withUniqueNames(files) {
  const stemOf = ({ name }) => name.slice(0, name.length - path.extname(name).length);
  const uses = new Map();
  for (const file of files) uses.set(file.name, (uses.get(file.name) ?? 0) + 1);
  // A Live Photo's two files must go on sharing their name.
  const repeated = new Set(files.filter((file) => uses.get(file.name) > 1).map(stemOf));
  return files.map((file) => ({
    path: file.path,
    name: repeated.has(stemOf(file)) ? withSlashes(path.join(file.folder, file.name)) : file.name,
  }));
}

/**
 * What the paths hold: `files` as `{ name, path }`, the `sidecars` beside them, each named by its
 * whole path, JSON `lists`, and what was `skipped`.
 */
export function findInputs(paths) {
  const found = {
    files: [],
    sidecars: [],
    lists: [],
    skipped: [],
    seen: new Set(),
    listed: new Set(),
  };
  for (const given of paths) {
    try {
      addPath(found, given);
    } catch (error) {
      throw new InputError(`${given}: ${describeCause(error)}`);
    }
  }
  const { files, sidecars, lists, skipped } = found;
  return { files: withUniqueNames(files), sidecars, lists: withoutSidecars(lists, files), skipped };
}
