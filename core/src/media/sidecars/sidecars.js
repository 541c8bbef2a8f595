// A sidecar is a small file beside a photo that says what the photo itself may not: Google Takeout's
// JSON, or the XMP that Lightroom, darktable, digiKam and Apple Photos write.
import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';
import { mergeFacts, positionFact, utcFact } from '../facts.js';
import { FAULTS } from '../faults.js';
import { parseXmpTags, xmpDigitizedTime, xmpFacts, xmpOriginalTime } from '../xmp.js';
import { indexSidecars } from './names.js';

const MAX_SIDECAR_BYTES = 8 * 1024 * 1024;

// A sidecar gives each of these whole or not at all, so that two sources never mix.
const PARTS = [
  {
    keys: ['localTime', 'utcOffset', 'utcTime'],
    isIn: (facts) => facts.localTime || facts.utcTime,
  },
  { keys: ['lat', 'lon', 'altitudeM'], isIn: (facts) => Number.isFinite(facts.lat) },
  { keys: ['camera'], isIn: (facts) => facts.camera },
  { keys: ['isFavorite'], isIn: (facts) => facts.isFavorite },
];

// A number may be text. Anything else in its place is no number.
const toNumber = (value) => (typeof value === 'object' ? NaN : Number(value));

// Takeout writes zeros for what it does not know.
const takeoutPosition = (geo) =>
  positionFact(toNumber(geo?.latitude), toNumber(geo?.longitude), toNumber(geo?.altitude) || null);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(FAULTS.damaged, { cause });
  }
}

/** `creationTime` is when the photo was uploaded, so it is never used. */
function takeoutFacts(text) {
  const { photoTakenTime, geoData, geoDataExif, favorited } = parseJson(text) ?? {};
  return mergeFacts(
    utcFact(toNumber(photoTakenTime?.timestamp) * 1000),
    takeoutPosition(geoData) ?? takeoutPosition(geoDataExif),
    { isFavorite: favorited === true },
  );
}

function xmpSidecarFacts(text) {
  if (!text.includes('rdf:')) throw new Error(FAULTS.damaged);
  const tags = parseXmpTags(text);
  return mergeFacts(xmpOriginalTime(tags) ?? xmpDigitizedTime(tags), xmpFacts(tags));
}

function fillGaps(reading, facts) {
  const gaps = PARTS.filter(({ isIn }) => !isIn(reading) && isIn(facts));
  return {
    ...reading,
    ...pick(
      facts,
      gaps.flatMap(({ keys }) => keys),
    ),
  };
}

/**
 * Readies sidecars for use. `complete(path, reading)` resolves to the reading with its gaps filled
 * from that file's sidecars. One that cannot be read goes into `skipped`, as `{ file, reason }`.
 * @param {{ name: string }[]} files The sidecars, each named by its path.
 * @param {Function} readText Resolves `(file, maxBytes)` to the text of at most that many bytes.
 */
export function openSidecars(files, readText) {
  const findSidecars = indexSidecars(files);
  const skipped = [];
  const readFacts = memoize(async (file) => {
    try {
      const text = (await readText(file, MAX_SIDECAR_BYTES)).trim();
      if (!text) throw new Error(FAULTS.empty);
      return /\.json$/i.test(file.name) ? takeoutFacts(text) : xmpSidecarFacts(text);
    } catch (error) {
      skipped.push({ file: file.name, reason: error.message });
      return {};
    }
  });
  return {
    skipped,
    complete: async (path, reading) =>
      (await Promise.all(findSidecars(path).map(readFacts))).reduce(fillGaps, reading),
  };
}
