/** A failure of everyday use, such as being offline. Its message is for the user. */
export class ExpectedError extends Error {}

/** The app's one logger. It passes over the failures of everyday use. */
export function logError(what, error) {
  if (!(error instanceof ExpectedError || error?.name === 'Refusal')) console.error(what, error);
}

/** A handler for `catch`, where the app can do without: it logs, and resolves to `fallback`. */
export const orLog = (what, fallback) => (error) => {
  logError(what, error);
  return fallback;
};
