/**
 * How far one trip's confirmed photos are. Noting one photo's progress costs the same in any trip:
 * all are counted anew only when the trip's items or the picks have changed.
 */
export function createUploadLedger(picks, tripId) {
  const failures = new Map();
  const sending = new Set();
  const late = new Set();
  let due = new Set();
  let unsent = new Set();
  let inTrip = new Set();
  let counted = [];
  let delay = null;

  function settle(itemId) {
    due.delete(itemId);
    sending.delete(itemId);
  }

  return {
    /** `items` are the trip's on this device, and `knownItems` those that the server has. */
    recount({ items, knownItems }) {
      const inputs = [items, knownItems, picks.revision()];
      if (inputs.every((input, at) => input === counted[at])) return;
      counted = inputs;
      inTrip = new Set(picks.listItemIds(tripId).filter((id) => items?.[id]));
      unsent = new Set([...inTrip].filter((id) => !picks.isUploaded(tripId, id)));
      for (const id of failures.keys()) if (!unsent.has(id)) failures.delete(id);
      const isDue = (id) =>
        knownItems?.[id] && picks.releasedAsset(tripId, id) && !failures.has(id);
      due = new Set([...unsent].filter(isDue));
    },

    isDue: (itemId) => due.has(itemId),
    listDue(count) {
      const itemIds = [];
      for (const id of due) if (!late.has(id) && itemIds.push(id) === count) break;
      return itemIds;
    },

    noteSending: (itemId) => sending.add(itemId),
    /** A late photo is still in the hands of an earlier round, so no other round lists it. */
    noteLate: (itemId) => late.add(itemId),
    noteLateOver(itemId) {
      late.delete(itemId);
      sending.delete(itemId);
    },
    noteUploaded(itemId) {
      settle(itemId);
      unsent.delete(itemId);
      picks.setUploaded(tripId, itemId);
      delay = null;
    },
    noteFailure(itemId, cause) {
      settle(itemId);
      if (unsent.has(itemId)) failures.set(itemId, cause);
    },
    /** These go to the end of the line, so that a photo that always fails holds up no other. */
    noteDelay(itemIds, cause) {
      for (const id of itemIds) if (due.delete(id)) due.add(id);
      delay = cause;
    },
    noteRest: () => sending.clear(),
    forgetFailures() {
      failures.clear();
      counted = [];
    },

    /** 'local', 'uploading', 'uploaded' or 'failed', or null for an item of another device. */
    findState(itemId) {
      if (!inTrip.has(itemId)) return null;
      if (!unsent.has(itemId)) return 'uploaded';
      if (failures.has(itemId)) return 'failed';
      return sending.has(itemId) || late.has(itemId) ? 'uploading' : 'local';
    },

    /** `failure` is why a photo cannot be sent, and `delay` why the others are not moving. */
    summarize: () => ({
      total: inTrip.size,
      done: inTrip.size - unsent.size,
      failedItemIds: [...failures.keys()],
      failure: failures.values().next().value ?? null,
      delay: due.size > 0 ? delay : null,
    }),
  };
}
