import { createHash, randomBytes } from 'node:crypto';

/** A hash, stored instead of a value that is only ever compared, such as a token. */
export const hashText = (text) => createHash('sha256').update(text).digest('base64url');

export const makeToken = () => randomBytes(32).toString('base64url');
