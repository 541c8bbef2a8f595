import { AccountScreen } from '../screens/AccountScreen';
import { BuildingScreen } from '../screens/BuildingScreen';
import { ExploreScreen } from '../screens/ExploreScreen';
import { FinderScreen } from '../screens/FinderScreen';
import { FollowersScreen } from '../screens/FollowersScreen';
import { FridgeScreen } from '../screens/FridgeScreen';
import { MyProfileScreen } from '../screens/MyProfileScreen';
import { PhotoPickerScreen } from '../screens/PhotoPickerScreen';
import { PosterMakerScreen } from '../screens/PosterMakerScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StudioScreen } from '../screens/StudioScreen';
import { TripEditorScreen } from '../screens/TripEditorScreen';
import { TripPageScreen } from '../screens/TripPageScreen';
import { TripsScreen } from '../screens/TripsScreen';
import { UserProfileScreen } from '../screens/UserProfileScreen';
import { VideoMakerScreen } from '../screens/VideoMakerScreen';

const ANYONE = ['visitor', 'newcomer', 'traveller'];

/**
 * Every screen. `path` is the link that opens it, and an `icon` makes it a tab. `openTo` defaults
 * to travellers; a visitor has not signed in, and a newcomer has no handle yet.
 */
export const SCREENS = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', openTo: ['visitor'] },
  { name: 'ProfileSetup', component: ProfileSetupScreen, openTo: ['newcomer'] },
  { name: 'Trips', component: TripsScreen, path: '', icon: 'map' },
  { name: 'Studio', component: StudioScreen, path: 'studio', icon: 'film' },
  { name: 'Explore', component: ExploreScreen, path: 'explore', icon: 'compass' },
  { name: 'Profile', component: MyProfileScreen, path: 'profile', icon: 'person-circle' },
  { name: 'PhotoPicker', component: PhotoPickerScreen },
  { name: 'Finder', component: FinderScreen },
  { name: 'Building', component: BuildingScreen },
  { name: 'TripEditor', component: TripEditorScreen, path: 'trips/:tripId/edit' },
  { name: 'VideoMaker', component: VideoMakerScreen, path: 'trips/:tripId/video' },
  { name: 'PosterMaker', component: PosterMakerScreen, path: 'trips/:tripId/poster' },
  { name: 'Account', component: AccountScreen, path: 'account' },
  { name: 'Followers', component: FollowersScreen, path: 'followers' },
  { name: 'ResetPassword', component: ResetPasswordScreen, path: 'reset-password', openTo: ANYONE },
  { name: 'TripPage', component: TripPageScreen, path: 'trips/:tripId', openTo: ANYONE },
  { name: 'UserProfile', component: UserProfileScreen, path: 'people/:handle', openTo: ANYONE },
  { name: 'Fridge', component: FridgeScreen, path: 'people/:handle/fridge', openTo: ANYONE },
];

export const TABS = SCREENS.filter(({ icon }) => icon);
