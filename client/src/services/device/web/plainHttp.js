// Supplies two functions that browsers omit when the page comes over plain http from another host.
import { sha256 } from '@noble/hashes/sha2.js';
import { v4 } from 'uuid';

if (!isSecureContext) {
  crypto.randomUUID = () => v4({ random: crypto.getRandomValues(new Uint8Array(16)) });
  crypto.subtle = {
    async digest(algorithm, bytes) {
      if (algorithm !== 'SHA-256') throw new Error(`${algorithm} needs https.`);
      return sha256(new Uint8Array(bytes)).buffer;
    },
  };
}
