import path from 'node:path';
import { expect, test as base } from '@playwright/test';
import { ROOT } from '../paths.js';
import { startBackend } from './backend.js';

export { setUpProfile, signIn, signUp, readToken } from './accounts.js';
export { makePhoto, makePhotos } from './photos.js';
export { expect };

export const test = base.extend({
  /** Settings for the backend: `test.use({ backendEnv: { … } })`. */
  backendEnv: [{}, { option: true }],

  async backend({ backendEnv }, use) {
    const backend = await startBackend(backendEnv);
    await use(backend);
    await backend.remove();
  },

  baseURL: ({ backend }, use) => use(backend.url),

  /** Opens a page in a browser session of its own: another person, or another device. */
  async newTraveller({ browser, baseURL }, use) {
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext({ baseURL });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Leaves a picture of the screen in e2e/output/. */
export const shoot = (page, name) =>
  page.screenshot({ path: path.join(ROOT, 'e2e/output', `${name}.png`), animations: 'disabled' });
