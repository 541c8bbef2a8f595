import { useState } from 'react';
import { notify } from '../../stores/notices';
import { logError } from '../../utils/errors';

/** Returns `[run, isBusy]` for something that a button does. A failure is shown as a notice. */
export function useAction(action) {
  const [isBusy, setIsBusy] = useState(false);

  async function run(...args) {
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      logError('An action failed', error);
      notify(error.message);
    }
    setIsBusy(false);
  }

  return [run, isBusy];
}
