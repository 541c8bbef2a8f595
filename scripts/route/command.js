import { parseArgs } from 'node:util';
import { withoutLiveClips } from '#core/media';
import { MAX_TRIP_ITEMS } from '#core/route';
import { withoutCopies } from './copies.js';
import { readFiles } from './files.js';
import { InputError } from './inputError.js';
import { findInputs } from './paths.js';

const USAGE = `Usage: route [--read | --paths | --gpx] PATH...

Prints as JSON the route of the photos, videos, folders and .json lists given.

  --read   print what each file says, and build no route
  --paths  give each leg the path that it likely took, as an encoded polyline
  --gpx    print the route with its paths as a GPX file
  --help   print this`;

const OPTIONS = {
  read: { type: 'boolean' },
  paths: { type: 'boolean' },
  gpx: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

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

const toItem = ({ name, reading }) => ({ id: name, ...reading });

async function readInputs({ files, sidecars, listed, skipped }) {
  const { read, unread } = await readFiles(files, sidecars);
  return { items: [...read.map(toItem), ...listed], skipped: [...skipped, ...unread] };
}

function requireRoomFor(count) {
  if (count <= MAX_TRIP_ITEMS) return;
  throw new InputError(`A trip holds up to ${MAX_TRIP_ITEMS} photos and videos, not ${count}.`);
}

async function routeInputs({ files, sidecars, listed, skipped }, findsPaths) {
  requireRoomFor(withoutLiveClips(files).length + listed.length);
  const [{ read, unread }, { routeItems }] = await Promise.all([
    readFiles(files, sidecars),
    import('./trip.js'),
  ]);
  const { originals, copies } = withoutCopies(read);
  const { repeats, ...routed } = await routeItems([...originals.map(toItem), ...listed], {
    findsPaths,
  });
  return { ...routed, skipped: [...skipped, ...unread, ...copies, ...repeats] };
}

const toJson = (value) => JSON.stringify(value, null, 2);

/** GPX has no place for the files that were skipped, so they go to `warn`. */
async function toGpx(route, skipped, warn) {
  for (const { file, reason } of skipped) warn(`Skipped ${file}: ${reason}`);
  if (route.stops.length === 0) {
    throw new InputError('There is no route to export: no photo has both a position and a time.');
  }
  const { writeGpx } = await import('./legPaths.js');
  return writeGpx(route).trimEnd();
}

async function answer(args, warn) {
  const { values, positionals } = parse(args);
  if (values.help) return USAGE;
  const findsPaths = Boolean(values.paths || values.gpx);
  if (values.read && findsPaths) {
    throw new InputError('--read builds no route, so it does not go with --paths or --gpx.');
  }
  if (positionals.length === 0) throw new InputError(`Name at least one path.\n\n${USAGE}`);
  const { lists, ...found } = findInputs(positionals);
  const inputs = { ...found, listed: await listedItems(lists) };
  if (values.read) return toJson(await readInputs(inputs));
  const { route, ...printed } = await routeInputs(inputs, findsPaths);
  return values.gpx ? toGpx(route, printed.skipped, warn) : toJson(printed);
}

/** Runs the route command on its arguments, and resolves to its exit code. */
export async function routeCommand(args, output = console) {
  try {
    output.log(await answer(args, output.error));
    return 0;
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    output.error(error.message);
    return 1;
  }
}
