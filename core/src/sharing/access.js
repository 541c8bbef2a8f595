/**
 * What someone may see of a trip: all of it ('member'), the route from `buildOutsiderRoute`
 * ('outsider'), or nothing (null).
 * @param {Trip} trip
 * @param {{ isMember?: boolean, isFollower?: boolean }} viewer A member is the owner or a buddy who
 *   has accepted. A follower follows the owner.
 */
export function accessTo({ status, visibility }, { isMember = false, isFollower = false }) {
  if (isMember) return 'member';
  if (status !== 'published' && status !== 'live') return null;
  return visibility === 'public' || (visibility === 'followers' && isFollower) ? 'outsider' : null;
}
