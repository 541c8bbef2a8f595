import { addFiles } from './web/chooseFiles';
import { chosenAssets } from './web/chosenAssets';

/** Makes assets of photos that the app brings itself, each `{ name, bytes }`. Newest first. */
export async function adoptFiles(files) {
  const { assets } = await addFiles(files.map(({ name, bytes }) => new File([bytes], name)));
  return chosenAssets().filter((asset) => assets.includes(asset));
}
