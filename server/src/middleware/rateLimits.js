import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { signInSchema } from '#core/accounts';
import { HttpError } from '../errors.js';
import { attemptCounter } from '../services/attempts.js';

const MINUTE = 60_000;
const addressOf = (request) => ipKeyGenerator(request.ip);
const emailOf = (request) => signInSchema.parse(request.body).email;

const limiter = (db, name, minutes, options) =>
  rateLimit({
    windowMs: minutes * MINUTE,
    store: attemptCounter(db, name, minutes * MINUTE),
    keyGenerator: addressOf,
    legacyHeaders: false,
    standardHeaders: true,
    handler(request, _response, next) {
      const wait = Math.max(1, Math.ceil((request.rateLimit.resetTime - Date.now()) / MINUTE));
      next(new HttpError(429, 'too_many_attempts', `Too many attempts. Try again in ${wait} min.`));
    },
    ...options,
  });

export const limitSignUps = ({ db, config }) =>
  limiter(db, 'sign-up', 60, { limit: config.signUpsPerHour });

const failures = (db, name, options) =>
  limiter(db, name, 15, { skipSuccessfulRequests: true, ...options });

export const limitFailuresByAddress = ({ db }) => failures(db, 'address', { limit: 100 });

/** The tight limit is per address, so that one stranger cannot lock an account's owner out. */
export const limitPasswordGuesses = ({ db }) => [
  failures(db, 'address-and-email', {
    limit: 10,
    keyGenerator: (request) => `${addressOf(request)} ${emailOf(request)}`,
  }),
  failures(db, 'email', { limit: 100, keyGenerator: emailOf }),
];
