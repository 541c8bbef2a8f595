// A departure is a session that has ended on this device. It is remembered, by its token's digest,
// because the server may not have heard of it, and because the account's trips are still here.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import chunk from 'lodash/chunk';
import union from 'lodash/union';
import { MAX_DEPARTURES } from '#core/accounts';
import { orLog } from '../utils/errors';
import { reportDepartures } from './api/accounts';
import { listFiles, removeFile, writeText } from './device/files';

const FOLDER = 'departures';

// Those of this run, in case the disk is full.
const noted = new Set();

const listKeys = async () => union(await listFiles(FOLDER), [...noted]);

function toDeparture(key) {
  const [, userId, tokenDigest] = key.split('/');
  return { userId, tokenDigest };
}

export function noteDeparture({ token, user }) {
  const key = [FOLDER, user.id, bytesToHex(sha256(utf8ToBytes(token)))].join('/');
  noted.add(key);
  return writeText(key, '').catch(orLog('Noting a sign-out'));
}

async function forget(keys) {
  for (const key of keys) {
    noted.delete(key);
    await removeFile(key);
  }
}

export const forgetDepartures = async (userId) =>
  forget((await listKeys()).filter((key) => toDeparture(key).userId === userId));

/**
 * Has the server end those sessions, and resolves to the accounts that it says were deleted. The
 * departures of whoever is signed in again are then of no more use.
 */
export async function sendDepartures(currentUserId) {
  const deleted = [];
  for (const keys of chunk(await listKeys(), MAX_DEPARTURES)) {
    deleted.push((await reportDepartures(keys.map(toDeparture))).deletedUserIds);
    await forget(keys.filter((key) => toDeparture(key).userId === currentUserId));
  }
  return union(...deleted);
}
