// Makes the music catalog, and the one track that ships in the app. Needs ffmpeg.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { installFfmpeg } from '../setup/ffmpeg.js';
import { ROOT } from '../setup/run.js';
import { BEATS, mix, SAMPLE_RATE } from './music/mix.js';
import { SONGS } from './music/songs.js';

const CATALOG = path.join(ROOT, 'server/data/music');
const BUNDLED = path.join(ROOT, 'client/assets/music');
const PACKET_SAMPLES = 1024;

const ffmpeg = (args, input) => execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { input });

/**
 * AAC packets overlap their neighbours. The encoder hears the loop run on into its own start, and
 * the surplus is then cut off, so that the last packet joins the first when a video repeats them.
 */
function encodeLoop(stereo, file) {
  const packets = stereo.length / 2 / PACKET_SAMPLES;
  if (!Number.isInteger(packets)) throw new Error(`${file} is no whole number of AAC packets.`);
  const runOn = [stereo, stereo.slice(0, 8 * PACKET_SAMPLES)].map(({ buffer }) =>
    Buffer.from(buffer),
  );
  const uncut = `${file}.uncut.m4a`;
  const raw = ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', 2, '-i', '-'];
  ffmpeg([...raw, '-c:a', 'aac', '-b:a', '128k', uncut], Buffer.concat(runOn));
  const withPriming = packets + 1;
  const plain = ['-bitexact', '-movflags', '+faststart'];
  ffmpeg(['-i', uncut, '-c', 'copy', '-frames:a', withPriming, ...plain, file]);
  fs.rmSync(uncut);
}

async function writeJson(filepath, value) {
  const options = { ...(await resolveConfig(filepath)), filepath };
  fs.writeFileSync(filepath, await format(JSON.stringify(value), options));
}

const trackOf = ({ id, title, bpm }) => ({
  id,
  title,
  bpm,
  durationSec: (BEATS * 60) / bpm,
  beatTimesSec: Array.from({ length: BEATS }, (_, beat) => (beat * 60) / bpm),
  audioUrl: `/api/music/${id}.m4a`,
});

installFfmpeg();
for (const folder of [CATALOG, BUNDLED]) fs.mkdirSync(folder, { recursive: true });
for (const song of SONGS) encodeLoop(mix(song), path.join(CATALOG, `${song.id}.m4a`));
await writeJson(path.join(CATALOG, 'catalog.json'), SONGS.map(trackOf));
await writeJson(path.join(BUNDLED, 'track.json'), trackOf(SONGS[0]));
fs.copyFileSync(path.join(CATALOG, `${SONGS[0].id}.m4a`), path.join(BUNDLED, 'track.bin'));
