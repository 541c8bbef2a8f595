import pino from 'pino';

export const createLog = (config) => pino({ level: config.logLevel, base: null });

/** Logs only the stack: a database error's other fields quote the values that it was given. */
export const logFailure = (log, what, { stack }) => log.error({ stack }, what);

/** For `catch`, in work that nobody waits for. */
export const orLog = (log, what) => (error) => logFailure(log, what, error);
