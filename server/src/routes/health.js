import { checkHealth } from '../services/health.js';

/** Callers share the check that is under way, so that many of them make one write. */
export function answerHealth(context) {
  let checking = null;
  return async (_request, response) => {
    checking ??= checkHealth(context).finally(() => (checking = null));
    const status = await checking;
    response.status(status === 'ok' ? 200 : 503).json({ status });
  };
}
