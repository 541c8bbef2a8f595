import fs from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as z from 'zod';
import { parseOffset, parseTimestamp } from '#core/time';
import { describeCause, InputError } from './inputError.js';

// A time such as "0000:00:00 00:00:00" is well formed: it is a camera's way of saying "unknown".
const TIME_SHAPE = /^\d{4}\D\d\d\D\d\d\D\d\d:\d\d(:\d\d)?Z?$/;
const BLANK = /^(null|none|n\/a|nan|-)?$/i;

const tidy = (value) => {
  if (typeof value !== 'string') return value ?? null;
  return BLANK.test(value.trim()) ? null : value.trim();
};
const optional = (schema) => z.preprocess(tidy, schema.nullable());
const label = (error) => z.union([z.string().min(1, error), z.number().transform(String)], error);

const numberLike = (spelling) =>
  z.union(
    [
      z.number(),
      z
        .string()
        .transform((text) => text.replace('\u2212', '-'))
        .pipe(z.string().regex(spelling))
        .transform((text) => Number(text.replace(',', '.'))),
    ],
    'must be a number, such as 35.0116',
  );
const decimal = numberLike(/^[+-]?\d*[.,]?\d+$/);
// In metres, "1,234" could be either of two numbers.
const metres = numberLike(/^[+-]?\d*(\.|,(?!\d{3}$))?\d+$/);

const textThat = (isValid, error) => z.string(error).refine(isValid, error);
const time = textThat(
  (text) => parseTimestamp(text) !== null || TIME_SHAPE.test(text),
  'must be a date and a time, such as "2026-04-03T08:00:00"',
);
const KIND_FAULT = 'must be "photo" or "video"';

const FIELDS = {
  id: label('must be some text'),
  kind: optional(
    z
      .string(KIND_FAULT)
      .toLowerCase()
      .pipe(z.enum(['photo', 'video'], KIND_FAULT)),
  ).transform((kind) => kind ?? 'photo'),
  localTime: optional(time),
  utcOffset: optional(textThat((text) => parseOffset(text) !== null, 'must be like "+09:00"')),
  utcTime: optional(time),
  lat: optional(decimal),
  lon: optional(decimal),
  altitudeM: optional(metres),
  camera: optional(label('must be some text')),
  // They only help to stack copies, so a size that makes no sense is no fault.
  width: optional(decimal).catch(null),
  height: optional(decimal).catch(null),
  addedBy: optional(label('must be some text')),
};

const plainKey = (key) => key.toLowerCase().replace(/[\s_-]/g, '');

/** An object whose keys may be spelt in any case: "localTime", "LocalTime" or "local_time". */
function looseObject(fields, error) {
  const names = new Map(Object.keys(fields).map((name) => [plainKey(name), name]));
  const respell = (object) => {
    if (object?.constructor !== Object) return object;
    const known = Object.entries(object).map(([key, value]) => [names.get(plainKey(key)), value]);
    return { ...Object.fromEntries(known), ...object };
  };
  return z.preprocess(respell, z.object(fields, error));
}

const LIST_FAULT = 'must be a list of items, as in { "items": [{ "id": "IMG_0001.HEIC" }] }';
const listSchema = z.preprocess(
  (list) => (Array.isArray(list) ? { items: list } : list),
  looseObject({ items: z.array(looseObject(FIELDS, 'must be an object'), LIST_FAULT) }, LIST_FAULT),
);

function describe({ path: [, index, field], message, input }) {
  if (index === undefined) return `It ${message}.`;
  const subject = `${field ? `"${field}" of item` : 'Item'} ${index + 1}`;
  return `${subject} ${message}, but is ${JSON.stringify(input)?.slice(0, 80) ?? 'missing'}.`;
}

function parseJson(file) {
  try {
    return JSON.parse(legacyHookDecode(fs.readFileSync(file)));
  } catch (error) {
    const cause =
      error instanceof SyntaxError ? `It is not JSON: ${error.message}` : describeCause(error);
    throw new InputError(`${file}: ${cause}`);
  }
}

/** The items of a `.json` list, as `--read` prints them. */
export function readList(file) {
  const { data, error } = listSchema.safeParse(parseJson(file), { reportInput: true });
  if (error) throw new InputError(`${file}: ${describe(error.issues[0])}`);
  return data.items;
}
