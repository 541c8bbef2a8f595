// The rules of the account forms, which the app and the server both apply.
import * as z from 'zod';
import { SHOWS_SOMETHING } from '../route/rules.js';

export const MIN_PASSWORD_LENGTH = 8;

/** How many of its ended sessions a device reports in one call. */
export const MAX_DEPARTURES = 100;

const ONE_LINE = /^\P{Cc}*$/u;
const INVALID_EMAIL = 'Enter a valid email address.';

const email = z
  .string('Enter your email address.')
  .trim()
  .normalize('NFC')
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .regex(ONE_LINE, INVALID_EMAIL)
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: INVALID_EMAIL }));

const password = z.string('Enter your password.').max(200, 'Use at most 200 characters.');

export const signInSchema = z.object({ email, password: password.min(1, 'Enter your password.') });

export const signUpSchema = z.object({
  email,
  password: password.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const newPasswordSchema = signUpSchema.pick({ password: true });

export const passwordChangeSchema = newPasswordSchema.extend({
  currentPassword: signInSchema.shape.password,
});

/**
 * A handle as it is stored: " @Ana_B" becomes "ana_b".
 * @param {string} typed
 */
export const cleanHandle = (typed) => typed.trim().replace(/^@/, '').toLowerCase();

export const handleSchema = z
  .string('Enter a handle.')
  .overwrite(cleanHandle)
  .regex(/^[a-z0-9_]{3,20}$/, 'A handle has 3 to 20 characters: a to z, digits and _.');

export const profileSchema = z.object({
  handle: handleSchema,
  displayName: z
    .string('Enter your name.')
    .trim()
    .regex(SHOWS_SOMETHING, 'Enter your name.')
    .max(50, 'Use at most 50 characters.')
    .regex(ONE_LINE, 'A name is one line of text.'),
});

export const inviteSchema = z.object({ handle: handleSchema });
