// Changes to who sees a trip. They must apply at once for everyone, so they are never queued.
import * as sharing from '../services/api/sharing';
import { refreshRemote } from './remote';
import { forgetTrip, refreshTrips, syncTrip } from './trips';

export { avatarLink, tripLink } from '../services/api/sharing';

const thenRefresh =
  (call) =>
  async (...args) => {
    const answer = await call(...args);
    await refreshRemote();
    return answer;
  };

/** Syncs first, since the server may not have the trip yet, and after, to show the change. */
const whileInSync =
  (call) =>
  async (tripId, ...args) => {
    await syncTrip(tripId);
    const answer = await thenRefresh(call)(tripId, ...args);
    await syncTrip(tripId);
    return answer;
  };

export const publishTrip = whileInSync(sharing.publishTrip);
export const finishTrip = whileInSync(sharing.finishTrip);
export const setVisibility = whileInSync(sharing.setVisibility);
export const inviteBuddy = whileInSync(sharing.inviteBuddy);
export const removeBuddy = thenRefresh(sharing.removeMember);
export const takeOutPhotos = thenRefresh(sharing.takeOutPhotos);
export const setFollowing = thenRefresh(sharing.setFollowing);
export const decideOnFollower = thenRefresh(sharing.decideOnFollower);
export const setApproval = thenRefresh(sharing.setApproval);

export async function leaveTrip(tripId, userId) {
  await syncTrip(tripId);
  await sharing.removeMember(tripId, userId);
  await forgetTrip(tripId);
}

export async function answerInvite(tripId, answer) {
  await sharing.answerInvite(tripId, answer).finally(refreshRemote);
  await refreshTrips();
}
