import sumBy from 'lodash/sumBy.js';
import { freeSpareRoom, requireDiskRoom } from '../services/disk.js';
import { claimQuota, ITEM_BYTES, TRIP_BYTES } from '../services/quota.js';

const FREEING = ['removeItems', 'closeUndo'];

// Edits are sent in order, so they go on for longer than pictures: one that frees room may be next.
const EDITS_SHARE = { ofQuota: 1.1, ofReserve: 0.5 };

export const freeRoomToWrite = (config) => async (request, _response, next) => {
  if (request.method !== 'GET') await freeSpareRoom(config);
  next();
};

export const requireRoom = (config) => async (_request, _response, next) => {
  await requireDiskRoom(config);
  next();
};

/** The edits are not checked yet, so a step may be anything. */
function weighStep(step) {
  if (step?.type === 'createTrip') return TRIP_BYTES;
  return step?.type === 'addItems' && Array.isArray(step.items)
    ? step.items.length * ITEM_BYTES
    : 0;
}

/** Refuses a call's edits as a whole where there is no room, and the device sends them again later. */
export async function requireRoomForEdits(context, user, edits) {
  const steps = edits.flatMap((edit) => (edit.type === 'batch' ? edit.edits : edit));
  if (steps.every((step) => FREEING.includes(step?.type))) return;
  await requireDiskRoom(context.config, EDITS_SHARE.ofReserve);
  const bytes = sumBy(steps, weighStep);
  if (bytes > 0) await claimQuota(context, user.id, bytes, EDITS_SHARE.ofQuota);
}
