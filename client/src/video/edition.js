import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { BUNDLED_TRACK } from '../services/music';
import { filmOf } from './film';

/** A digest that changes whenever an edit of the trip would change its video, whatever the music. */
export const editionOf = (route, project) =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(filmOf(route, project, BUNDLED_TRACK)))));
