import { createHash } from 'node:crypto';

/** What is stored in place of a value that only needs to be recognized again. */
export const hashText = (text) => createHash('sha256').update(text).digest('base64url');
