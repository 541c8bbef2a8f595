const ONLOOKERS = {
  followers: "the owner's followers",
  public: 'anyone, even without an account,',
};

/** Who sees a trip's photos, in words that hold for its owner and for a buddy. */
export function audienceWords({ status, visibility }) {
  const onlookers = ONLOOKERS[visibility];
  if (!onlookers) return 'The trip is private: only the people on it can see its photos.';
  const when = status === 'draft' ? 'Once the trip is published,' : 'The trip is shared:';
  return `${when} ${onlookers} can see its photos.`;
}

const MOST_NAMED = 3;

/** Who a trip for followers reaches now, and who else it could. */
export function describeFollowers({ followerCount, approvesFollowers }, people) {
  const named = people.slice(0, MOST_NAMED).map(({ handle }) => `@${handle}`);
  const more = followerCount > named.length ? ` and ${followerCount - named.length} more` : '';
  const now =
    named.length > 0 ? `Your followers: ${named.join(', ')}${more}.` : 'Nobody follows you yet.';
  return approvesFollowers
    ? `${now} New followers need your approval.`
    : `${now} Anyone with an account can follow you. To approve followers first, open Followers on your Profile.`;
}
