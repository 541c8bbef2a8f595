import { useEffect, useState } from 'react';
import { readRecord, recordKey, writeRecord } from '../services/sync/records';
import { orLog } from '../utils/errors';
import { notify } from './notices';
import { useSession } from './session';

const UNTOUCHED = { designId: null, title: null, photoIds: {}, failure: null };

/**
 * `[project, change]` for the signed-in user's poster of a trip: its design, its own title if it has
 * one, the photos of each design in which one was swapped, and why its last export failed. The
 * project is null while it loads.
 */
export function usePosterProject(tripId) {
  const key = useSession(({ user }) => recordKey('posters', user?.id, tripId, 'poster.json'));
  const [project, setProject] = useState(null);

  useEffect(() => {
    readRecord(key)
      .catch(orLog('Reading a poster', null))
      .then((saved) => setProject({ ...UNTOUCHED, ...saved }));
  }, [key]);

  function change(changes) {
    const next = { ...project, ...changes };
    setProject(next);
    writeRecord(key, next).catch((error) => notify(`Your poster was not saved. ${error.message}`));
  }

  return [project, change];
}
