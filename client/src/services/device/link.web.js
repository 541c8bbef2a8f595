import { logError } from '../../utils/errors';

/** Copies an address. Returns what to tell the user: over plain http there is no clipboard. */
export async function shareLink(url) {
  try {
    await navigator.clipboard.writeText(url);
    return 'Link copied.';
  } catch (error) {
    logError('Copying a link', error);
    return `The link is ${url}`;
  }
}
