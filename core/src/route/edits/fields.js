// What the fields of edits are made of.
import * as z from 'zod';
import { isTimeZone } from '../../time/index.js';
import {
  MAX_FILE_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TRIP_ITEMS,
  SHOWS_SOMETHING,
} from '../rules.js';
import { listOf } from './lists.js';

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
export const id = z.uuid().lowercase();
export const itemIds = listOf(id, MAX_TRIP_ITEMS);
export const stopRef = listOf(id, 10);
export const camera = z.string().max(100).nullable();
export const lat = z.number().min(-90).max(90);
export const lon = z.number().min(-180).max(180);
export const timeZone = z.string().refine(isTimeZone, 'Unknown time zone.');
const time = z
  .number()
  .min(0)
  .max(Date.UTC(2200, 0, 1));

export const item = z
  .object({
    id,
    deviceId: z.string().max(100),
    localAssetId: z.string().min(1).max(500),
    fileName: z.string().max(MAX_FILE_NAME_LENGTH).nullish(),
    folder: z.string().max(MAX_FILE_NAME_LENGTH).nullish(),
    width: z.number().positive().nullish(),
    height: z.number().positive().nullish(),
    namedDay: z.iso.date().nullish(),
    kind: z.enum(['photo', 'video']),
    camera,
    isFavorite: z.boolean(),
    altitudeM: z.number().nullable(),
    wallClock: time.nullable(),
    offsetMinutes: z.int().min(-840).max(840).nullable(),
    utc: time.nullable(),
    doubtedAt: z.number().optional(),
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
