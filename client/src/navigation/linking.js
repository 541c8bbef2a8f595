import { createURL } from 'expo-linking';
import { API_URL } from '../config';

/** The addresses that open a screen, on the web and through the app's scheme on the phone. */
export const linkingFrom = (firstScreen) => ({
  prefixes: [createURL('/'), API_URL],
  // The provider's return belongs to the sign-in that is waiting for it.
  filter: (url) => !url.includes('://signed-in'),
  config: {
    initialRouteName: firstScreen,
    screens: {
      Tabs: { screens: { Trips: '', Studio: 'studio', Explore: 'explore', Profile: 'profile' } },
      SignIn: 'sign-in',
      TripPage: 'trips/:tripId',
      TripEditor: 'trips/:tripId/edit',
      VideoMaker: 'trips/:tripId/video',
      PosterMaker: 'trips/:tripId/poster',
      UserProfile: 'people/:handle',
      Fridge: 'people/:handle/fridge',
      Account: 'account',
    },
  },
});
