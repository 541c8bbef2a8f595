import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { formatUrl } from './config.js';
import { keepHouse } from './services/housekeeping.js';
import { startMeasuring } from './services/looks/queue.js';

const LOOPBACK = '127.0.0.1';
const GRACE_MS = 10_000;
const SWEEP_MS = 50;

/** Serves the app. `stop` lets requests under way finish, then closes the context. */
export async function listen(context) {
  const { port, host } = context.config;
  // Longer than a proxy keeps an idle connection, so that it never reuses one that is closing.
  const server = http.createServer({ keepAliveTimeout: 65_000 }, createApp(context));
  await once(server.listen(port, host ?? LOOPBACK), 'listening');
  keepHouse(context);
  startMeasuring(context);

  async function stop() {
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(cutOff);
    await context.close();
  }

  return { url: formatUrl(host, server.address().port), stop };
}
