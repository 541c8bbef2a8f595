import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sounds } from 'expo-av';
import { shareAsync } from 'expo-sharing';
import { listPhotoIds } from '#core/video';
import { disk, pathOf } from '../../__mocks__/expo-file-system/disk';
import { library } from '../../__mocks__/expo-media-library/library';
import { VideoMakerScreen } from '../../src/screens/VideoMakerScreen';
import { loadDeviceId } from '../../src/services/device/deviceId';
import { removeRecords } from '../../src/services/sync/records';
import { loadProject } from '../../src/services/video/projects';
import { useNetwork } from '../../src/stores/network';
import { useSession } from '../../src/stores/session';
import { editTrip } from '../../src/stores/trips';
import { renderScreen } from '../support/render';
import { actAsNewUser, itemOf, tripWith } from '../support/trips';
import { callApp, stageStoryboard, stageProps } from './stage';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));

const PATIENT = { timeout: 30_000 };
const base64 = (text) => Buffer.from(text).toString('base64');

async function press(label) {
  const target = await screen.findByText(label, {}, PATIENT);
  // Not returned: the promise of an export lasts until the page ends it.
  await act(async () => {
    fireEvent.press(target);
  });
}

const untilStage = (task) => waitFor(() => expect(stageProps().task).toBe(task), PATIENT);

let user;
let items;
let tripId;

async function open() {
  const view = renderScreen(VideoMakerScreen, { params: { tripId } });
  await screen.findByTestId('video-maker', {}, PATIENT);
  return view;
}

async function beginExport(label = 'Export') {
  await press(label);
  await untilStage('export');
  await callApp('onReady');
}

async function exportFile() {
  await beginExport();
  await callApp('writeChunk', base64('....frames'), 0);
  await callApp('writeChunk', base64('moov'), 0);
  await callApp('onDone');
  await screen.findByTestId('video-view');
}

const videoFiles = () => [...disk.files.keys()].filter((name) => name.includes('/videos/'));

beforeEach(async () => {
  disk.reset();
  library.reset();
  user = actAsNewUser();
  const deviceId = await loadDeviceId();
  const photo = (lat, lon, localTime) =>
    itemOf({ localAssetId: library.add({ width: 8, height: 6 }), lat, lon, localTime }, deviceId);
  items = [
    ...[10, 11, 12, 13].map((hour) => photo(41.9, 12.5, `2026-05-01T${hour}:00:00`)),
    photo(43.77, 11.25, '2026-05-02T10:00:00'),
  ];
  tripId = await tripWith(items);
});

afterEach(() => act(async () => useSession.setState({ user: null })));

test('previews the trip offline, with its photos, map and music', async () => {
  await open();
  expect(stageStoryboard()).toMatchObject({
    aspect: '9:16',
    dates: '1 – 2 May 2026',
    legs: [{ mode: 'car' }],
    figures: [{ unit: 'km' }, { amount: 2, unit: 'stops' }, {}, { amount: 2, unit: 'days' }],
  });
  expect(await callApp('readPhoto', items[0].id)).toEqual(expect.any(String));
  expect(await callApp('readPack', '0-0-0')).toEqual(expect.any(String));

  await callApp('onReady');
  await waitFor(() => expect(sounds.at(-1).status.shouldPlay).toBe(true));
  const shipped = fs.readFileSync(path.join(__dirname, '../../assets/music/track.bin'));
  expect(sounds.at(-1).bytes.equals(shipped)).toBe(true);

  fireEvent(screen.getByTestId('video-position'), 'slidingComplete', 7);
  expect(stageProps().playback).toEqual({ positionSec: 7, since: null });
  expect(sounds.at(-1).status).toMatchObject({ shouldPlay: false, positionMillis: 7000 });
  fireEvent.press(screen.getByLabelText('Play'));
  expect(sounds.at(-1).status.shouldPlay).toBe(true);
});

test('keeps the options for this account and trip only', async () => {
  const view = await open();
  for (const label of ['4:5', 'Neon', 'Fast', '1']) await press(label);
  view.unmount();

  await open();
  expect(stageStoryboard()).toMatchObject({ aspect: '4:5', style: { name: 'Neon' } });
  expect(listPhotoIds(stageStoryboard().timeline)).toHaveLength(2);
  expect(await loadProject(user.id, tripId)).toMatchObject({ pace: 'fast' });
  expect(await loadProject('another', tripId)).toMatchObject({ pace: 'normal' });
});

test('puts the next photo in place of a deleted one, in the preview and the export', async () => {
  const rest = items.slice(1).map(({ id }) => id);
  library.remove(items[0].localAssetId);
  await open();
  expect(await callApp('readPhoto', items[0].id)).toBeNull();
  expect(listPhotoIds(stageStoryboard().timeline)).toEqual(rest);
  expect(screen.getByTestId('video-notes')).toHaveTextContent(/Left out: 1 photo /);

  await beginExport();
  expect(listPhotoIds(stageStoryboard().timeline)).toEqual(rest);
  library.remove(items[1].localAssetId);
  await expect(callApp('readPhoto', items[1].id)).rejects.toThrow('went missing');
});

test('a preview takes up what it went without, once the connection is back', async () => {
  await open();
  act(() => useNetwork.setState({ isOnline: false }));
  const asset = library.assets.get(items[0].localAssetId);
  library.assets.delete(items[0].localAssetId);
  expect(await callApp('readPhoto', items[0].id)).toBeNull();

  library.assets.set(items[0].localAssetId, asset);
  await act(async () => useNetwork.setState({ isOnline: true }));
  expect(listPhotoIds(stageStoryboard().timeline)).toContain(items[0].id);
  expect(screen.queryByTestId('video-notes')).toBeNull();
});

test('a trip’s video stays until that of another is finished', async () => {
  const firstId = tripId;
  const view = await open();
  await exportFile();
  view.unmount();

  tripId = await tripWith(items.slice(0, 1).map((item) => ({ ...item, id: randomUUID() })));
  await open();
  await beginExport();
  await callApp('writeChunk', base64('half'), 0);
  await press('Cancel');
  await untilStage('preview');
  expect(await loadProject(user.id, firstId)).toMatchObject({ exportState: 'done' });

  await exportFile();
  expect(videoFiles()).toEqual([expect.stringContaining(tripId)]);
});

test('exports a file that plays, shares and saves, also after a restart', async () => {
  const view = await open();
  await exportFile();
  view.unmount();

  await open();
  const { source } = screen.getByTestId('video-view').props.player;
  expect(disk.files.get(pathOf(source)).toString()).toBe('moovframes');
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.lastCall;
  expect(disk.files.get(pathOf(uri)).toString()).toBe('moovframes');
  expect(options.mimeType).toBe('video/mp4');

  await press('Save to library');
  await screen.findByText('Saved to your photo library.');
  expect([...library.assets.values()].at(-1).mediaType).toBe('video');
  library.access = 'none';
  await press('Save to library');
  await screen.findByText(/Could not save it\. Allow/);
});

test('a deleted trip takes its video and options along, and leaves those of another', async () => {
  const otherId = await tripWith([itemOf({})]);
  const view = await open();
  await exportFile();
  view.unmount();
  const filesOfTrip = () => [...disk.files.keys()].filter((name) => name.includes(tripId));

  await removeRecords(user.id, otherId);
  expect(await loadProject(user.id, tripId)).toMatchObject({ exportState: 'done' });
  await removeRecords(user.id, tripId);
  expect(filesOfTrip()).toEqual([]);
});

test('an export that the trip has outgrown is not offered for sharing', async () => {
  const view = await open();
  await exportFile();
  view.unmount();
  await act(() => editTrip(tripId, { type: 'removeItems', itemIds: [items[0].id] }));
  await open();
  expect(screen.getByText('Export')).toBeOnTheScreen();
  expect(screen.queryByText('Share')).toBeNull();
});

test('goes back to the options when the system has cleared the file', async () => {
  const view = await open();
  await exportFile();
  view.unmount();
  disk.files.delete(videoFiles()[0]);
  await open();
  expect(screen.getByText('Export')).toBeOnTheScreen();
});

test('shows progress, and Cancel returns to idle and leaves no file', async () => {
  await open();
  await beginExport();
  await callApp('writeChunk', base64('half'), 0);
  await callApp('onProgress', 0.6);
  expect(screen.getByTestId('export-progress')).toHaveTextContent(/62%/);
  await press('Cancel');
  await untilStage('preview');
  await waitFor(() => expect(videoFiles()).toEqual([]));
  expect(await loadProject(user.id, tripId)).toMatchObject({ exportState: 'idle' });
});

test('says why an export failed, and retries', async () => {
  await open();
  await beginExport();
  disk.capacity = 0;
  await expect(callApp('writeChunk', base64('frames'), 0)).rejects.toThrow('no storage left');
  disk.capacity = Infinity;
  await callApp('onFailure', 'This device has no storage left.');
  expect(await screen.findByTestId('export-failure')).toHaveTextContent(/no storage left/);
  expect(videoFiles()).toEqual([]);
  await beginExport('Retry');
  expect(screen.queryByTestId('export-failure')).toBeNull();
});

test.each([
  ['its WebView is restarted', () => callApp('onReady')],
  ['the app is closed', (view) => (view.unmount(), open())],
])('an export has failed when %s', async (_, interrupt) => {
  const view = await open();
  await beginExport();
  await interrupt(view);
  expect(await screen.findByTestId('export-failure')).toHaveTextContent(/cut off/);
  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

test('sends a trip without stops to its editor', async () => {
  tripId = await tripWith([itemOf({})]);
  renderScreen(VideoMakerScreen, { params: { tripId }, leadsTo: ['TripEditor'] });
  await press('Open the trip');
  expect(screen.getByTestId('destination')).toHaveTextContent(/TripEditor/);
});

test('says so when the trip is not on this device', async () => {
  renderScreen(VideoMakerScreen, { params: { tripId: user.id } });
  expect(await screen.findByText('Not available', {}, PATIENT)).toBeOnTheScreen();
});
