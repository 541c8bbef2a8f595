import * as z from 'zod';
import { isTimeZone } from '../../time/index.js';
import {
  MAX_NAME_LENGTH,
  MAX_SHIFT_MINUTES,
  MAX_TRIP_ITEMS,
  MODES,
  SHOWS_SOMETHING,
} from '../rules.js';

/** One line of the user's text, however it was typed or pasted. */
const line = (what) =>
  z
    .string()
    .overwrite((text) => text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' '))
    .trim()
    .regex(SHOWS_SOMETHING, `Enter a ${what}.`)
    .max(MAX_NAME_LENGTH, `A ${what} can have up to ${MAX_NAME_LENGTH} characters.`);

export const titleSchema = line('title');
export const stopNameSchema = line('name');

// Ids name files, and some file systems ignore case.
const id = z.uuid().lowercase();
const itemIds = z.array(id).min(1).max(MAX_TRIP_ITEMS);
const stopRef = z.array(id).min(1).max(10);
const camera = z.string().max(100).nullable();
const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);
const timeZone = z.string().refine(isTimeZone, 'Unknown time zone.');
const time = z
  .number()
  .min(0)
  .max(Date.UTC(2200, 0, 1));

const item = z
  .object({
    id,
    deviceId: z.string().max(100),
    localAssetId: z.string().min(1).max(500),
    kind: z.enum(['photo', 'video']),
    camera,
    isFavorite: z.boolean(),
    altitudeM: z.number().nullable(),
    wallClock: time.nullable(),
    offsetMinutes: z.int().min(-840).max(840).nullable(),
    utc: time.nullable(),
    lat: lat.nullable(),
    lon: lon.nullable(),
    timeZone: timeZone.nullable(),
  })
  .refine(
    (each) => [each.lon, each.timeZone].every((part) => (part === null) === (each.lat === null)),
    'A position needs its latitude, longitude and time zone.',
  )
  .refine(
    (each) => each.offsetMinutes === null || each.wallClock !== null,
    'An offset needs its wall clock.',
  );

const FIELDS = {
  createTrip: { tripId: id, status: z.enum(['draft', 'live']) },
  setTitle: { title: titleSchema },
  setCover: { itemId: id },
  addItems: { items: z.array(item).min(1).max(MAX_TRIP_ITEMS) },
  removeItems: { itemIds },
  setFavorite: { itemId: id, isFavorite: z.boolean() },
  shiftClock: {
    addedBy: id,
    camera,
    minutes: z.int().min(-MAX_SHIFT_MINUTES).max(MAX_SHIFT_MINUTES),
  },
  moveItems: { itemIds, stop: stopRef },
  pinItems: {
    itemIds,
    pin: z.object({ lat, lon, timeZone }),
    name: stopNameSchema.optional(),
    after: stopRef.nullish(),
    ignoresTime: z.boolean().optional(),
  },
  renameStop: { stop: stopRef, name: stopNameSchema },
  orderPhotos: { stop: stopRef, itemIds },
  mergeStops: { stops: z.array(stopRef).min(2).max(1000) },
  splitStop: { itemId: id },
  setMode: { from: stopRef, to: stopRef, mode: z.enum(MODES) },
  undo: { editId: id },
  closeUndo: {},
};

/** Every edit, as the app makes it and the server takes it. */
export const editSchema = z.discriminatedUnion(
  'type',
  Object.entries(FIELDS).map(([type, fields]) =>
    z.object({ id, type: z.literal(type), undoable: z.boolean().optional(), ...fields }),
  ),
);
