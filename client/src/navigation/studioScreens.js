import { VideoMakerScreen } from '../screens/VideoMakerScreen';

export const studioScreens = { VideoMaker: VideoMakerScreen };
