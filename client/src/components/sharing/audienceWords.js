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
