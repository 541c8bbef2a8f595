import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { buildStoryboard } from '../../drawing/video/storyboard';
import { BUNDLED_TRACK } from './music';

/** A digest that changes whenever an edit of the trip would change its video, whatever the music. */
export const digestVideo = (route, project) =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(buildStoryboard(route, project, BUNDLED_TRACK)))));
