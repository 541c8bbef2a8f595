import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';
import { logError, orLog } from '../../utils/errors';

// A browser refuses while its tab is hidden or its battery low, and has no wake lock over http.
const REFUSALS = ['NotAllowedError', 'TypeError'];

/** Keeps the screen on during `work`, since a phone that locks stops the app. */
export async function whileAwake(work) {
  const tag = uniqueId('awake-');
  const holding = activateKeepAwakeAsync(tag).then(
    () => true,
    (error) => void (REFUSALS.includes(error.name) || logError('Staying awake', error)),
  );
  try {
    return await work();
  } finally {
    holding
      .then((isHeld) => isHeld && deactivateKeepAwake(tag))
      .catch(orLog('Letting the screen sleep'));
  }
}
