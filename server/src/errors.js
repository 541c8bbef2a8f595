/** A refusal that reaches the user as `{ error: { code, message } }`. */
export class HttpError extends Error {
  constructor(status, code, message, options) {
    super(message, options);
    this.status = status;
    this.code = code;
  }
}

/** Hidden and missing things get the same answer, so that nobody can tell them apart. */
export const notAvailable = () => new HttpError(404, 'not_available', 'This is not available.');

/** For `catch`, in work on something that may have been deleted meanwhile. */
export const ifNotAvailable = (fallback) => (error) => {
  if (error.code !== 'not_available') throw error;
  return fallback;
};

export const forbidden = (message) => new HttpError(403, 'forbidden', message);

export const signedOut = () => new HttpError(401, 'signed_out', 'Sign in to go on.');

export const appOutdated = () =>
  new HttpError(409, 'app_outdated', 'Update the app to go on. Your trips are safe.');

export const serverOutdated = () =>
  new HttpError(409, 'server_outdated', 'The server needs an update. Your trips are safe.');

export const storageFull = () =>
  new HttpError(507, 'storage_full', 'The server has no storage left. Try again later.');

export const signUpClosed = () =>
  new HttpError(403, 'sign_up_closed', 'This server takes no new accounts. Ask whoever runs it.');
