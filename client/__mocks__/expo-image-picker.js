// The system's picker needs no permission, and hands over a copy in the app's cache.
import { writeFile } from './expo-file-system/disk';
import { library } from './expo-media-library/library';

export const launchImageLibraryAsync = jest.fn(async () => {
  const chosen = library.assets.get(library.choice);
  if (!chosen) return { canceled: true, assets: null };
  const path = `/app/cache/ImagePicker/${chosen.filename}`;
  writeFile(path, chosen.bytes ?? 'picture');
  library.pictureFiles.set(`file://${path}`, chosen);
  return { canceled: false, assets: [{ uri: `file://${path}` }] };
});
