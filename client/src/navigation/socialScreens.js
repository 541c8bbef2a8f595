import { AccountScreen } from '../screens/AccountScreen';
import { FridgeScreen } from '../screens/FridgeScreen';
import { TripPageScreen } from '../screens/TripPageScreen';
import { UserProfileScreen } from '../screens/UserProfileScreen';

export const socialScreens = { Account: AccountScreen };

/** What a link opens without an account. */
export const publicScreens = {
  TripPage: TripPageScreen,
  UserProfile: UserProfileScreen,
  Fridge: FridgeScreen,
};
