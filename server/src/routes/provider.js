import { Router } from 'express';
import { z } from 'zod';
import { notAvailable } from '../errors.js';
import { limitFailuresByAddress } from '../middleware/rateLimits.js';
import { connectProvider } from '../services/provider.js';
import { startSession } from '../services/sessions.js';
import { userWithIdentity } from '../services/users.js';

const PHONE_RETURN = 'triproute://signed-in';

const text = z.string().min(1).max(4096);
const grantSchema = z.object({ code: text, codeVerifier: text, redirectUri: text, nonce: text });
const returnSchema = z.object({ code: text, state: text, error: text }).partial();

export function providerRoutes(context) {
  const { config, db } = context;
  const provider = config.provider && connectProvider(config.provider);
  const router = Router();

  router.get('/auth/provider', async (_request, response) => {
    const { canSignUp } = config;
    response.json({ provider: provider && (await provider.describe()), canSignUp });
  });

  // Providers return only to web addresses, so the phone's browser comes back through here.
  router.get('/auth/provider/return', (request, response) => {
    response.redirect(`${PHONE_RETURN}?${new URLSearchParams(returnSchema.parse(request.query))}`);
  });

  router.post('/auth/provider', limitFailuresByAddress(context), async (request, response) => {
    if (!provider) throw notAvailable();
    const identity = await provider.redeem(grantSchema.parse(request.body));
    const user = await userWithIdentity(db, identity, config.canSignUp);
    response.json({ token: await startSession(db, user.id), user });
  });

  return router;
}
