// Core's rules must give the same answers on the phone's engine as on the server's.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import isObject from 'lodash/isObject.js';
import mapValues from 'lodash/mapValues.js';
import times from 'lodash/times.js';
import { onDevice } from '../../test-support/gazetteers.js';
import * as media from '../../test-support/mediaFiles.js';
import { generateTrip } from '../bench/suggestions/trips.js';
import { WORLDS } from '../bench/suggestions/worlds.js';
import { HAS_HERMES, runOnHermes } from '../setup/hermes.js';
import { ROOT } from '../setup/run.js';
import { applyRules } from './workload.js';

const TRIP_COUNT = 40;
const DATA = ['towns', 'sights', 'countries', 'terrain'];
// The engines' sines differ in the last digit.
const TOLERANCE = 1e-9;

const readFile = (file, encoding) => fs.readFileSync(`${ROOT}/${file}`, encoding);

/** A made-up trip's readings, of which one in ten comes with a smaller copy. */
function makeReadings(seed) {
  const { photos } = generateTrip(seed, WORLDS.heldOut, onDevice);
  return photos.flatMap(({ truth: _truth, ...photo }, at) => {
    const localAssetId = `${seed}/${photo.name}`;
    const fingerprint = createHash('sha1').update(localAssetId).digest('hex').slice(0, 16);
    const look = { fingerprint, quality: ((at * 37) % 100) / 100 };
    const reading = { ...photo, localAssetId, width: 4000, height: 3000, look };
    const copy = { ...reading, localAssetId: `${localAssetId} copy`, width: 800, height: 600 };
    return at % 10 === 0 ? [reading, copy] : [reading];
  });
}

async function makeInput() {
  const xmp = media.xmpPacket('exif:DateTimeOriginal="2024-05-06T07:08:09+02:00" xmp:Rating="5"');
  const keys = { creationdate: '2024-05-06T07:08:09+1000', 'location.ISO6709': '-33.86+151.21/' };
  const files = {
    'exif.jpg': await media.photoBytes({ exif: media.SYDNEY_EXIF }),
    'exif.avif': await media.photoBytes({ format: 'avif', exif: media.SYDNEY_EXIF }),
    'xmp.webp': await media.photoBytes({ format: 'webp', xmp }),
    'clip.mov': media.videoBytes({ inside: [media.appleKeys(keys)] }),
    'Café.jpg': await media.photoBytes(),
    'edited.png': await media.photoBytes({ format: 'png' }),
  };
  return {
    data: Object.fromEntries(DATA.map((it) => [it, readFile(`core/data/${it}.bin`, 'base64')])),
    files: mapValues(files, (bytes) => bytes.toString('base64')),
    sidecars: [
      { name: 'Café.jpg.json', text: media.takeoutJson('2024-05-06T07:00Z', { lat: 4, lon: 5 }) },
      { name: 'edited.xmp', text: xmp },
    ],
    trips: times(TRIP_COUNT, makeReadings),
    track: JSON.parse(readFile('client/assets/music/track.json')),
    queries: ['münchen', 'Sao Paulo', 'taj mah', 'İstanbul', 'japan'],
  };
}

function* listDifferences(a, b, path) {
  if (isObject(a) && isObject(b)) {
    for (const key of Object.keys({ ...a, ...b })) {
      yield* listDifferences(a[key], b[key], `${path}.${key}`);
    }
  } else if (a !== b && !([a, b].every(Number.isFinite) && Math.abs(a - b) < TOLERANCE)) {
    yield `${path}: ${JSON.stringify(a)} in Node, ${JSON.stringify(b)} on Hermes`;
  }
}

/** Equal answers would prove little if the input reached none of the rules. */
function requireVariety({ trips, finder, readings }) {
  const gather = (find) => trips.flatMap(find);
  const kinds = gather(({ suggestions }) => suggestions.map(({ kind }) => kind));
  assert.deepEqual(new Set(kinds), new Set(['clock', 'merge', 'mode', 'split', 'tray']));
  assert.ok(gather(({ route }) => Object.values(route.items)).some((item) => item.sameShotAs));
  assert.ok(gather(({ route }) => route.stops).some((stop) => stop.sight));
  assert.ok(gather(({ route }) => route.legs).some((leg) => leg.path));
  assert.ok(finder.chosen.length > 0);
  assert.ok(readings.every((reading) => reading.localTime || reading.utcTime));
}

export async function check() {
  if (!HAS_HERMES) return console.log("Hermes does not run here, so core's rules were not tried.");
  const input = await makeInput();
  const inNode = JSON.parse(JSON.stringify(await applyRules(input)));
  requireVariety(inNode);
  const onHermes = runOnHermes(new URL('workload.js', import.meta.url), 'applyRules(input)', input);
  assert.deepEqual([...listDifferences(inNode, onHermes, 'answer')].slice(0, 20), []);
  const itemCount = input.trips.flat().length;
  return console.log(`${TRIP_COUNT} trips of ${itemCount} items in all are the same on Hermes.`);
}
