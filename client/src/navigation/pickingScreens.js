import { PhotoPickerScreen } from '../screens/PhotoPickerScreen';

export const pickingScreens = { PhotoPicker: PhotoPickerScreen };
