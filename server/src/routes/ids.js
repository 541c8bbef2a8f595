import { z } from 'zod';
import { notAvailable } from '../errors.js';

const idSchema = z.uuid().lowercase();

/** For `router.param`: a malformed id is answered like one that does not exist. */
export function requireId(_request, _response, next, value) {
  next(idSchema.safeParse(value).success ? undefined : notAvailable());
}
