import { getAssetInfoAsync } from 'expo-media-library';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { heldTags } from '../../__mocks__/expo-keep-awake';
import { library } from '../../__mocks__/expo-media-library/library';
import { whileAwake } from '../../src/services/device/awake';
import { listAssets } from '../../src/services/device/library';
import { scanLibrary } from '../../src/services/finder/scan';
import { buildTrip, useBuilding } from '../../src/stores/building';
import { useSession } from '../../src/stores/session';
import { actAsNewUser } from '../support/trips';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));

const isAwake = () => heldTags.size > 0;
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  disk.reset();
  library.reset();
  library.add({ location: { latitude: 41.9, longitude: 12.5 } });
});

test('the screen stays on until the last of several jobs has ended or failed', async () => {
  let finish;
  const long = whileAwake(() => new Promise((resolve) => (finish = resolve)));
  await expect(whileAwake(() => Promise.reject(new Error('No.')))).rejects.toThrow('No.');
  await nextTurn();
  expect(isAwake()).toBe(true);
  finish();
  await long.then(nextTurn);
  expect(isAwake()).toBe(false);
});

test('the screen stays on while the Finder reads the library', async () => {
  const seen = [];
  getAssetInfoAsync.mockImplementationOnce(async () => seen.push(isAwake()) && {});
  await scanLibrary({ onProgress() {}, onFound() {} }).then(nextTurn);
  expect([...seen, isAwake()]).toEqual([true, false]);
});

test('the screen stays on to the last step of Building', async () => {
  actAsNewUser();
  const seen = {};
  useBuilding.subscribe(({ step }) => (seen[step] ??= isAwake()));
  await buildTrip(await listAssets(), new AbortController().signal).then(nextTurn);
  expect([seen.naming, isAwake()]).toEqual([true, false]);
  useSession.setState({ user: null });
});
