import { BuildingScreen } from '../screens/BuildingScreen';
import { TripEditorScreen } from '../screens/TripEditorScreen';

export const tripScreens = { Building: BuildingScreen, TripEditor: TripEditorScreen };
