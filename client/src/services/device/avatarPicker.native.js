import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const WIDTH = 384;

/** A small copy of the photo that the user chooses, without metadata: `{ uri, base64 }`, or null. */
export async function pickAvatar() {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  if (!assets?.length) return null;
  const image = await ImageManipulator.manipulate(assets[0].uri)
    .resize({ width: WIDTH })
    .renderAsync();
  // As a JPEG, what is transparent would turn black. The server puts it on white.
  const { uri, base64 } = await image.saveAsync({ base64: true, format: SaveFormat.PNG });
  return { uri, base64 };
}
