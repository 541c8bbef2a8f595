import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { signInSchema } from '#core/accounts';
import { HttpError } from '../errors.js';
import { attemptCounter } from '../services/attempts.js';

const MINUTE = 60_000;
const readAddress = (request) => ipKeyGenerator(request.ip);
const readEmail = (request) => signInSchema.parse(request.body).email;

const limiter = (context, name, minutes, options) =>
  rateLimit({
    windowMs: minutes * MINUTE,
    store: attemptCounter(context, name, minutes * MINUTE),
    keyGenerator: readAddress,
    legacyHeaders: false,
    standardHeaders: true,
    handler(request, _response, next) {
      const wait = Math.max(1, Math.ceil((request.rateLimit.resetTime - Date.now()) / MINUTE));
      next(new HttpError(429, 'too_many_attempts', `Too many attempts. Try again in ${wait} min.`));
    },
    ...options,
  });

export const limitSignUps = (context) =>
  limiter(context, 'sign-up', 60, { limit: context.config.signUpsPerHour });

const failures = (context, name, options) =>
  limiter(context, name, 15, { skipSuccessfulRequests: true, ...options });

export const limitFailuresByAddress = (context) => failures(context, 'address', { limit: 100 });

/** The tight limit is per address, so that one stranger cannot lock an account's owner out. */
export const limitPasswordGuesses = (context) => [
  failures(context, 'address-and-email', {
    limit: 10,
    keyGenerator: (request) => `${readAddress(request)} ${readEmail(request)}`,
  }),
  failures(context, 'email', { limit: 100, keyGenerator: readEmail }),
];

/** A borrowed phone must not be a way to guess its owner's password. */
export const limitGuessesByUser = (context) =>
  failures(context, 'user', { limit: 10, keyGenerator: (request) => request.user.id });
