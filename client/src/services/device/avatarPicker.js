import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const WIDTH = 512;

/** A small JPEG of the photo that the user chooses, in base64 and without metadata, or null. */
export async function pickAvatar() {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  if (!assets?.length) return null;
  const image = await ImageManipulator.manipulate(assets[0].uri)
    .resize({ width: WIDTH })
    .renderAsync();
  const saved = await image.saveAsync({ base64: true, compress: 0.9, format: SaveFormat.JPEG });
  return saved.base64;
}
