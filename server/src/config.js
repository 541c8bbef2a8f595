import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

const whole = z.coerce.number('must be a number').int('must be a whole number').min(0);

const settingsSchema = z
  .object({
    PORT: whole.max(65535).default(3000),
    HOST: z.string().optional(),
    API_URL: z.url('must be an address such as https://trips.example.com').optional(),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z.string().startsWith('postgres', 'must be a postgres:// address').optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('warn'),
    TRUST_PROXY: whole.default(0),
    SIGN_UP: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
    SIGN_UPS_PER_HOUR: whole.default(200),
    QUOTA_GB: z.coerce.number('must be a number').positive('must be above 0').default(50),
    LANDMARK_MODEL: z
      .string()
      .regex(/^\w[\w.-]*\/\w[\w.-]*$/, 'must be a name such as owner/model')
      .default('google/siglip2-large-patch16-256'),
    LANDMARK_MODEL_DIR: z.string().optional(),
    HF_ENDPOINT: z.url().default('https://huggingface.co'),
    OIDC_ISSUER: z.url().optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_NAME: z.string().optional(),
  })
  .refine((env) => Boolean(env.OIDC_ISSUER) === Boolean(env.OIDC_CLIENT_ID), {
    path: ['OIDC_ISSUER'],
    error: 'and OIDC_CLIENT_ID must be set together',
  });

/** Where a browser on this machine finds the server. */
export function formatUrl(host, port) {
  if (!host || host === '0.0.0.0') return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

const readProvider = (env) => ({
  issuer: env.OIDC_ISSUER,
  clientId: env.OIDC_CLIENT_ID,
  clientSecret: env.OIDC_CLIENT_SECRET,
  name: env.OIDC_NAME ?? new URL(env.OIDC_ISSUER).hostname,
});

/** A folder that the user chose is read as it is. Otherwise the model is downloaded, once. */
function readLandmarkModel(env, dataDir) {
  if (env.LANDMARK_MODEL_DIR) return { folder: path.resolve(env.LANDMARK_MODEL_DIR), url: null };
  return {
    folder: path.join(dataDir, 'models', env.LANDMARK_MODEL),
    url: `${env.HF_ENDPOINT.replace(/\/$/, '')}/${env.LANDMARK_MODEL}/resolve/main`,
  };
}

/** The server's settings, from environment variables. An empty variable counts as unset. */
export function readConfig(variables) {
  const { data: env, error } = settingsSchema.safeParse(pickBy(variables));
  if (error) throw new Error(`The setting ${error.issues[0].path} ${error.issues[0].message}.`);
  const dataDir = path.resolve(env.DATA_DIR);
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.API_URL?.replace(/\/+$/, '') ?? formatUrl(env.HOST, env.PORT),
    dataDir,
    databaseUrl: env.DATABASE_URL,
    databaseFile: path.join(dataDir, 'trip-route.sqlite'),
    // From each of these numbers of items on, a trip is opened in another thread.
    threadSizes: [250, 2500],
    webDir: fileURLToPath(new URL('../../client/dist', import.meta.url)),
    logLevel: env.LOG_LEVEL,
    trustProxy: env.TRUST_PROXY,
    canSignUp: env.SIGN_UP === 'open',
    signUpsPerHour: env.SIGN_UPS_PER_HOUR,
    quotaBytes: Math.round(env.QUOTA_GB * 1e9),
    landmarkModel: readLandmarkModel(env, dataDir),
    provider: env.OIDC_ISSUER ? readProvider(env) : null,
  };
}
