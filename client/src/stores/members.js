// Who is on a trip. For the user's own trips the last list is kept, to be shown offline.
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { fetchMembers } from '../services/api/sharing';
import { readRecord, recordKey, writeRecord } from '../services/sync/records';
import { orLog } from '../utils/errors';
import { isRefusal, useRemote } from './remote';
import { useSession } from './session';
import { useWorkspace } from './workspace';

const membersKey = (userId, tripId) => recordKey('members', userId, tripId, 'people.json');

async function fetchAndKeep(tripId, options, last) {
  const answer = await fetchMembers(tripId, options);
  const { workspace, summaries } = useWorkspace.getState();
  if (summaries.some(({ id }) => id === tripId) && !isEqual(answer, last)) {
    await writeRecord(membersKey(workspace.userId, tripId), answer).catch(orLog('Keeping buddies'));
  }
  return answer;
}

/** A query with `people`, which is null until the list has been seen on this device. */
export function useMembers(tripId) {
  const userId = useSession((state) => state.user?.id);
  const query = useRemote(['members', tripId], fetchAndKeep);
  const [kept, setKept] = useState(null);
  useEffect(() => {
    if (userId) readRecord(membersKey(userId, tripId)).then(setKept, orLog('Reading buddies'));
  }, [userId, tripId]);
  const people = isRefusal(query.error) ? [] : (query.data ?? kept)?.people;
  return { ...query, people: people ?? null };
}
