import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's scrypt settings. Each hash names its own, so that they can be raised later.
const COST = { N: 2 ** 15, r: 8, p: 3 };

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, { ...cost, maxmem: 2 ** 28 });

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function matchesPassword(password, hash) {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
