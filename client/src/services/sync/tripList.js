// The summaries that the Trips list opens with. Each has its own key, for the sake of two tabs.
import AsyncStorage from '@react-native-async-storage/async-storage';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import orderBy from 'lodash/orderBy';
import { orLog } from '../../utils/errors';
import { decodeRecord, encodeRecord, recordKey } from './records';

const summaryKey = (userId, tripId = '') => recordKey('summaries', userId, tripId);

const listSummaryKeys = async (userId) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(summaryKey(userId)));

export async function removeSummaries(userId) {
  for (const key of await listSummaryKeys(userId)) await AsyncStorage.removeItem(key);
}

// What storage loses here, the next refresh or the outbox brings back.
const carryOn = orLog('Storing the list of trips');

/** One account's trips. `show` gets `{ summaries, isListed }`: the live trip, then the latest. */
export function createTripList(userId, show) {
  const summaries = new Map();
  let isKnown = false;

  function publish() {
    const order = [(summary) => summary.status === 'live', 'updatedAt'];
    const sorted = orderBy([...summaries.values()], order, ['desc', 'desc']);
    show({ summaries: sorted, isListed: isKnown || sorted.length > 0 });
  }

  function keep(summary) {
    if (isEqual(summaries.get(summary.id), summary)) return false;
    summaries.set(summary.id, summary);
    AsyncStorage.setItem(summaryKey(userId, summary.id), encodeRecord(summary)).catch(carryOn);
    return true;
  }

  async function load() {
    for (const [, text] of await AsyncStorage.multiGet(await listSummaryKeys(userId))) {
      // A card that cannot be read is made anew from its trip, so nothing is lost with it.
      const summary = decodeRecord(text).record;
      if (summary && !summaries.has(summary.id)) summaries.set(summary.id, summary);
    }
    publish();
  }

  return {
    load: () => load().catch(carryOn),
    get: (tripId) => summaries.get(tripId),
    put: (summary) => keep(summary) && publish(),

    async remove(tripId) {
      if (summaries.delete(tripId)) publish();
      await AsyncStorage.removeItem(summaryKey(userId, tripId)).catch(carryOn);
    },

    /**
     * Takes the server's list, and returns the trips to ask about singly: followed ones that changed,
     * those that it has older than they were, and those that it lacks.
     */
    takeListed(listed, isFollowed) {
      const isOlder = ({ id, updatedAt }) => updatedAt < summaries.get(id)?.updatedAt;
      for (const summary of listed) if (!isFollowed(summary.id) && !isOlder(summary)) keep(summary);
      publish();
      const current = listed.filter(({ id, version }) => summaries.get(id)?.version === version);
      return [
        ...new Set(difference([...summaries.keys(), ...map(listed, 'id')], map(current, 'id'))),
      ];
    },

    markKnown() {
      isKnown = true;
      publish();
    },
  };
}
