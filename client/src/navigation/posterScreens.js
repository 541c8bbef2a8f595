import { PosterMakerScreen } from '../screens/PosterMakerScreen';

export const posterScreens = { PosterMaker: PosterMakerScreen };
