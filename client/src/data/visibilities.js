export const VISIBILITY_LOOKS = {
  private: { label: 'Private', icon: 'lock-closed-outline', audience: 'only you and your buddies' },
  followers: { label: 'Followers', icon: 'people-outline', audience: 'your buddies and followers' },
  public: { label: 'Public', icon: 'earth-outline', audience: 'anyone, even without an account' },
};
