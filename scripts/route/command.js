import { parseArgs } from 'node:util';
import { withoutLiveClips } from '#core/media';
import { readFiles, withoutCopies } from './files.js';
import { InputError } from './inputError.js';
import { findInputs } from './paths.js';

const USAGE = `Usage: route [--read] PATH...

Prints as JSON the route of the photos, videos, folders and .json lists given.

  --read   print what each file says, and build no route
  --help   print this`;

const OPTIONS = { read: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } };

function parse(args) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new InputError(`${error.message}\n\n${USAGE}`);
  }
}

// The validator, the gazetteer and the route's rules are slow to load, so only their users do.
async function listedItems(lists) {
  if (lists.length === 0) return [];
  const { readList } = await import('./lists.js');
  return lists.flatMap(readList);
}

const itemOf = ({ name, reading }) => ({ id: name, ...reading });

async function readInputs({ files, sidecars, listed, skipped }) {
  const { read, unread } = await readFiles(files, sidecars);
  return { items: [...read.map(itemOf), ...listed], skipped: [...skipped, ...unread] };
}

async function routeInputs({ files, sidecars, listed, skipped }) {
  const { requireRoomFor, routeItems } = await import('./trip.js');
  requireRoomFor(withoutLiveClips(files).length + listed.length);
  const { read, unread } = await readFiles(files, sidecars);
  const { originals, copies } = withoutCopies(read);
  const { repeats, ...route } = await routeItems([...originals.map(itemOf), ...listed]);
  return { ...route, skipped: [...skipped, ...unread, ...copies, ...repeats] };
}

async function answer(args) {
  const { values, positionals } = parse(args);
  if (values.help) return USAGE;
  if (positionals.length === 0) throw new InputError(`Name at least one path.\n\n${USAGE}`);
  const { lists, ...found } = findInputs(positionals);
  const inputs = { ...found, listed: await listedItems(lists) };
  return JSON.stringify(await (values.read ? readInputs : routeInputs)(inputs), null, 2);
}

/** Runs the route command on its arguments, and resolves to its exit code. */
export async function routeCommand(args, output = console) {
  try {
    output.log(await answer(args));
    return 0;
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    output.error(error.message);
    return 1;
  }
}
