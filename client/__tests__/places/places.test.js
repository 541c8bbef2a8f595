const FROM_BACKEND = [{ id: '1', type: 'city', name: 'Rometta' }];

let places;
let readAsset;

/** A request that ends only when it is given up. */
const hang = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

beforeEach(() => {
  jest.resetModules();
  readAsset = jest.spyOn(require('../../src/services/device/assets'), 'readAsset');
  places = require('../../src/services/places');
  global.fetch = jest.fn(async () => ({ ok: true, json: async () => ({ places: FROM_BACKEND }) }));
});

afterEach(() => jest.useRealTimers());

test('the tables load once, and again after a failure', async () => {
  readAsset.mockRejectedValueOnce(new Error('The disk is busy.'));
  await places.preloadDevicePlaces();

  const gazetteer = await places.loadDevicePlaces();
  expect(gazetteer.describe({ lat: 41.89, lon: 12.49 }).city).toBe('Rome');
  expect(await places.loadDevicePlaces()).toBe(gazetteer);
  expect(fetch).not.toHaveBeenCalled();
});

test('a search asks the backend', async () => {
  expect(await places.searchPlaces('rom & co')).toEqual(FROM_BACKEND);
  expect(new URL(fetch.mock.calls[0][0]).searchParams.get('q')).toBe('rom & co');
});

test('offline, a search uses the device’s table without a request', async () => {
  const [first] = await places.searchPlaces('roma', { isOnline: false });
  expect(first.name).toBe('Rome');
  expect(fetch).not.toHaveBeenCalled();
});

test('a backend that keeps the typist waiting is passed over', async () => {
  await places.loadDevicePlaces();
  jest.useFakeTimers();
  fetch.mockImplementation(hang);
  const search = places.searchPlaces('roma');
  await jest.advanceTimersByTimeAsync(1500);
  expect((await search)[0].name).toBe('Rome');
});

test('cancelling a search ends its request', async () => {
  const typing = new AbortController();
  fetch.mockImplementation((url, options) => {
    const request = hang(url, options);
    typing.abort();
    expect(options.signal.aborted).toBe(true);
    return request;
  });
  await places.searchPlaces('roma', { signal: typing.signal });
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(fetch.mock.results[0].type).toBe('return');
});
