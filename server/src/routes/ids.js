import { z } from 'zod';
import { notAvailable } from '../errors.js';

const idSchema = z.uuid().lowercase();

/** For `router.param`: what is no id names nothing. */
export function requireId(_request, _response, next, value) {
  next(idSchema.safeParse(value).success ? undefined : notAvailable());
}
