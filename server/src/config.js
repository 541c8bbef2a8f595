import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

const whole = z.coerce.number('must be a number').int('must be a whole number').min(0);

const settingsSchema = z
  .object({
    PORT: whole.max(65535).default(3000),
    HOST: z.string().optional(),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z.string().startsWith('postgres', 'must be a postgres:// address').optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('warn'),
    TRUST_PROXY: whole.default(0),
    SIGN_UPS_PER_HOUR: whole.default(200),
    OIDC_ISSUER: z.url().optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_NAME: z.string().optional(),
  })
  .refine((env) => Boolean(env.OIDC_ISSUER) === Boolean(env.OIDC_CLIENT_ID), {
    path: ['OIDC_ISSUER'],
    error: 'and OIDC_CLIENT_ID must be set together',
  });

const providerOf = (env) => ({
  issuer: env.OIDC_ISSUER,
  clientId: env.OIDC_CLIENT_ID,
  clientSecret: env.OIDC_CLIENT_SECRET,
  name: env.OIDC_NAME ?? new URL(env.OIDC_ISSUER).hostname,
});

/** The server's settings, from environment variables. An empty variable counts as unset. */
export function readConfig(variables) {
  const { data: env, error } = settingsSchema.safeParse(pickBy(variables));
  if (error) throw new Error(`The setting ${error.issues[0].path} ${error.issues[0].message}.`);
  const dataDir = path.resolve(env.DATA_DIR);
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    databaseUrl: env.DATABASE_URL,
    databaseFile: path.join(dataDir, 'trip-route.sqlite'),
    webDir: fileURLToPath(new URL('../../client/dist', import.meta.url)),
    logLevel: env.LOG_LEVEL,
    trustProxy: env.TRUST_PROXY,
    signUpsPerHour: env.SIGN_UPS_PER_HOUR,
    provider: env.OIDC_ISSUER ? providerOf(env) : null,
  };
}
