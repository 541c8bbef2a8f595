/**
 * What someone gets of a trip: all of it ('member'), what `buildOutsiderRoute` leaves ('outsider'), or
 * nothing (null). A member is the owner or a buddy who has accepted; a follower follows the owner.
 */
export function accessTo({ status, visibility }, { isMember = false, isFollower = false }) {
  if (isMember) return 'member';
  if (status !== 'published' && status !== 'live') return null;
  return visibility === 'public' || (visibility === 'followers' && isFollower) ? 'outsider' : null;
}
