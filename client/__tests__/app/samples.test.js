import '../support/wholeApp';
import { render, screen } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';
import { App } from '../../App';
import { readBytes } from '../../src/services/device/files';
import { pictureUri } from '../../src/services/device/pictures';
import { saveSession } from '../../src/services/savedSession';
import { press, pressLabel } from '../support/acting';
import { backend, unreachable, withStandInBackend } from '../support/backend';

const ANA = { id: '00000000-0000-4000-8000-000000000001', handle: 'ana', displayName: 'Ana' };

withStandInBackend();

test('offline and without the library, sample photos become a route that one tap puts right', async () => {
  backend.routes = new Proxy({}, { has: () => true, get: () => unreachable });
  Linking.getInitialURL.mockResolvedValue(null);
  await saveSession({ token: 'kept', user: ANA });
  render(<App />);

  await press('Try sample photos');
  await press('Use 26 photos');
  await screen.findByTestId('pick-outlook');
  await press('Confirm');

  await press('4 things to check');
  expect(await screen.findByTestId('suggestion-clock')).toHaveTextContent(/seems 6 hours slow/);
  await press('Accept all');
  await screen.findByTestId('make-video');
  expect(screen.queryByTestId('suggestions-sheet')).toBeNull();
  await pressLabel('Undo');
  await screen.findByText('4 things to check');

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  const localAssetId = 'ownPhotos/IMG_4101.JPG';
  expect(await pictureUri(localAssetId)).toMatch(/^file:.*\/ownPhotos\/IMG_4101\.JPG$/);
  expect([...(await readBytes(localAssetId)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
});
