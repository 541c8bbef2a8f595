import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { library } from '../../__mocks__/expo-media-library/library';
import { saveFile } from '../../src/services/device/share';

test.each([
  [32, false],
  [33, true],
])('without access to the library, version %i of Android saves: %s', async (version, doesSave) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  library.access = 'none';
  const file = new File(Paths.cache, 'poster.png');
  file.write('pixels');

  const saving = saveFile({ uri: file.uri, title: 'Rome', extension: 'png' });

  if (doesSave && Platform.OS === 'android') await expect(saving).resolves.toBeUndefined();
  else await expect(saving).rejects.toThrow('Allow Trip Route to add to your photos');
});
