import { Share } from 'react-native';

/** Hands an address to the share sheet. Returns what to tell the user, if anything. */
export async function shareLink(url) {
  await Share.share({ message: url });
  return null;
}
