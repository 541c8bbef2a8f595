import { accessTo } from '#core/sharing';
import { shareLink } from '../../services/device/link';
import { notify } from '../../stores/notices';
import { tripLink } from '../../stores/sharing';
import { useAction } from '../common/useAction';

const MEMBERS_ONLY = 'Only you and your buddies can open that link for now.';

/** Returns a function that sends a trip's link, or in a browser copies it. */
export function useShareLink(route) {
  const [share] = useAction(async () => {
    const outcome = await shareLink(tripLink(route.id));
    const warning = accessTo(route, { isFollower: true }) ? null : MEMBERS_ONLY;
    if (outcome || warning) notify([outcome, warning].filter(Boolean).join(' '));
  });
  return share;
}
