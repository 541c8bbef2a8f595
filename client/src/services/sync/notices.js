// What the user is told when syncing goes wrong.
import { NewerFormat } from '#core/route';
import { orLog } from '../../utils/errors';
import { DiskFull } from '../device/diskFull';
import { removeFile } from '../device/files';
import { tripIdInKey } from './records';

const OUTDATED = {
  app_outdated:
    'Update the app to go on syncing; in a browser, reload the page. Your changes wait on this device.',
  server_outdated:
    'The server is older than this app. Ask whoever runs it to update it. Your changes wait on this device.',
};
const NEWER = 'A newer version of the app saved some of your trips. Update the app to open them.';

const DAMAGE = {
  outbox: (trip) => `A change to ${trip} is damaged on this device, and cannot be sent.`,
  copies: (trip) => `The copy of ${trip} on this device is damaged. It will be fetched again.`,
  picks: (trip) => `The list of photos to upload to ${trip} is damaged. Add its photos again.`,
  other: (trip) => `Something that this device saved for ${trip} is damaged.`,
};

/** `notify(message, action)` shows one notice, and `findTitle(tripId)` may know a trip's title. */
export function createNotices(userId, notify, findTitle) {
  const told = new Set();
  const nameTrip = (tripId) => (findTitle(tripId) ? `“${findTitle(tripId)}”` : 'a trip');

  function notifyOnce(message, action) {
    if (!told.has(message)) notify(message, action);
    told.add(message);
  }

  return {
    refused([first, ...others]) {
      const lead = first.wasKept ? '' : 'A change was not saved. ';
      notify(`${lead}${first.message}${others.length > 0 ? ` (And ${others.length} more.)` : ''}`);
    },

    notSaved(error) {
      const cause =
        error instanceof DiskFull ? 'has no storage left' : 'could not save your change';
      notify(`This device ${cause}. Keep the app open and online until the change is sent.`);
    },

    gone(tripId, hadUnsent) {
      const loss = hadUnsent ? ', so your last changes were not saved' : '';
      if (findTitle(tripId)) notify(`${nameTrip(tripId)} is no longer available${loss}.`);
    },

    joined(tripId, joinedTo) {
      if (findTitle(tripId)) notify(`${nameTrip(tripId)} is now part of ${nameTrip(joinedTo)}.`);
    },

    stuck(error) {
      const kept = 'Your changes are kept on this device, but could not be sent yet.';
      notify(OUTDATED[error.code] ?? `${kept} ${error.message}`);
    },

    /** Says nothing of any other failure than one side being older than the other. */
    ifOutdated(error) {
      const message = error instanceof NewerFormat ? NEWER : OUTDATED[error?.code];
      if (message) notifyOnce(message);
    },

    restoring(tripId) {
      const resent = `The server had lost changes to ${nameTrip(tripId)}, so they are sent again.`;
      notify(`${resent} Check who it is shared with.`);
    },

    awaited(tripId, forget) {
      const lost = `The server has lost ${nameTrip(tripId)}, or that you are on it.`;
      const action = { label: 'Remove it here', onPress: forget };
      notifyOnce(`${lost} It stays on this device until its owner invites you again.`, action);
    },

    /** A damaged record stays as it is unless the user discards it. */
    unreadable({ key, isNewer }) {
      const [kind, ownerId] = key.split('/');
      if (ownerId !== userId) return;
      if (isNewer) return notifyOnce(NEWER);
      const discard = () => removeFile(key).catch(orLog('Discarding a record'));
      const action = kind === 'copies' ? undefined : { label: 'Discard', onPress: discard };
      notifyOnce((DAMAGE[kind] ?? DAMAGE.other)(nameTrip(tripIdInKey(key))), action);
    },
  };
}
