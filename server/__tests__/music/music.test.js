import fs from 'node:fs';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { serveForTests } from '../../../test-support/server/server.js';

const server = serveForTests();
const catalog = async () => (await server.visitor.get('/api/music').expect(200)).body.tracks;
const audioOf = async ({ audioUrl }) =>
  (await server.visitor.get(audioUrl).responseType('blob').expect(200)).body;

test('lists at least four tracks, whose beats follow their tempo', async () => {
  const tracks = await catalog();
  expect(new Set(tracks.map(({ id }) => id)).size).toBeGreaterThanOrEqual(4);
  for (const { bpm, beatTimesSec, durationSec } of tracks) {
    [...beatTimesSec, durationSec].forEach((time, beat) =>
      expect(time).toBeCloseTo((beat * 60) / bpm, 6),
    );
  }
});

test('serves each as one priming packet and exactly one loop, so that it repeats without drift', async () => {
  for (const track of await catalog()) {
    const input = new Input({ source: new BufferSource(await audioOf(track)), formats: [MP4] });
    const audio = await input.getPrimaryAudioTrack();
    const { packetCount } = await audio.computePacketStats();
    const first = await new EncodedPacketSink(audio).getFirstPacket();
    expect(first.timestamp).toBeCloseTo(-1024 / 48000, 6);
    expect(((packetCount - 1) * 1024) / 48000).toBeCloseTo(track.durationSec, 6);
  }
});

test('has the same first track as the app ships', async () => {
  const [first] = await catalog();
  const shipped = (name) => fs.readFileSync(`client/assets/music/${name}`);
  expect(JSON.parse(shipped('track.json'))).toEqual(first);
  expect(shipped('track.bin').equals(await audioOf(first))).toBe(true);
});

test.each(['silence.m4a', 'catalog.json', '..%2Fmusic%2Fopen-road.m4a'])('has no %s', (name) =>
  server.visitor.get(`/api/music/${name}`).expect(404),
);
