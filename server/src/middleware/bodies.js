// Bounds on the time and memory that request bodies take.
import { once } from 'node:events';
import express from 'express';
import pLimit from 'p-limit';
import { HttpError } from '../errors.js';
import { createTurns } from '../turns.js';

// The largest edit, which adds 20,000 items, has about 20,000 groups and 400,000 values.
const MOST = { depth: 32, groups: 50_000, values: 500_000 };
const [QUOTE, BACKSLASH, COMMA, ...BRACKETS] = Buffer.from('"\\,[{]}');
const [OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = BRACKETS;

// The app's pictures and edits are smaller, so they never wait.
const LARGE_BYTES = 2 * 2 ** 20;
const LARGE_AT_ONCE = { inAll: 6, perUser: 2 };

/** Parsing holds up everyone, for a time that grows with these counts more than with the size. */
function checkShape(_request, _response, bytes, encoding) {
  if (encoding !== 'utf-8') throw new HttpError(415, 'invalid_request', 'Send JSON as UTF-8.');
  let [depth, groups, values, isInText] = [0, 0, 0, false];
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) isInText = !isInText;
    else if (isInText) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA) values += 1;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      [depth, groups] = [depth + 1, groups + 1];
      if (depth > MOST.depth) {
        throw new HttpError(413, 'too_large', `JSON can be nested ${MOST.depth} levels deep.`);
      }
    }
    if (groups > MOST.groups || values > MOST.values) {
      throw new HttpError(413, 'too_large', 'The request has too many parts. Send it in several.');
    }
  }
}

const visitorJson = express.json({ limit: '16kb', verify: checkShape });
const userJson = express.json({ limit: '8mb', verify: checkShape });

export const readJson = (request, ...rest) =>
  (request.user ? userJson : visitorJson)(request, ...rest);

const mayBeLarge = ({ headers }) =>
  headers['content-length'] > LARGE_BYTES ||
  Boolean(headers['transfer-encoding'] ?? headers['content-encoding']);

/** Leaves large bodies unread until it is their turn. One user cannot take all the turns. */
export function queueLargeBodies() {
  const inTurn = pLimit(LARGE_AT_ONCE.inAll);
  const inUsersTurn = createTurns(LARGE_AT_ONCE.perUser);

  return (request, response, next) => {
    if (!request.user || !mayBeLarge(request)) return next();
    return inUsersTurn(request.user.id, inTurn, async () => {
      if (response.closed) return;
      next();
      await once(response, 'close');
    });
  };
}
