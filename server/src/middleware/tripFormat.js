import { z } from 'zod';
import { TRIP_FORMAT } from '#core/route';
import { appOutdated, serverOutdated } from '../errors.js';

const headerSchema = z.object({ 'trip-format': z.coerce.number().int().default(TRIP_FORMAT) });

/** Turns away an app that says it keeps trips in another format, before anything is changed. */
export function requireSameFormat(request, _response, next) {
  const format = headerSchema.parse(request.headers)['trip-format'];
  if (format !== TRIP_FORMAT) throw format < TRIP_FORMAT ? appOutdated() : serverOutdated();
  next();
}
