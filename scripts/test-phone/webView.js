// Runs the video's page as a release build ships it: from a file, and behind the bridge.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import sharp from 'sharp';
import { buildRoute } from '#core/route';
import { probeStreams } from '../../test-support/flows/mp4.js';
import { onDevice } from '../../test-support/gazetteers.js';
import { photoBytes } from '../../test-support/mediaFiles.js';
import { assembleTrip } from '../bench/suggestions/score.js';
import { CLIENT } from '../setup/expo.js';
import { installFfmpeg } from '../setup/ffmpeg.js';
import { ROOT } from '../setup/run.js';
import { runStage } from './appSide.js';
import { installWebKit, openInChromium, openInWebKit } from './browsers.js';
import { exportRelease } from './bundles.js';

const PHOTOS = [
  { name: 'rome.jpg', lat: 41.9, lon: 12.48, localTime: '2025-05-03T10:00:00' },
  { name: 'florence.jpg', lat: 43.77, lon: 11.26, localTime: '2025-05-04T10:00:00' },
];
const PROJECT = { aspect: '1:1', mapStyle: 1, pace: 'fast', photosPerStop: 1 };
const PHOTO_COLOUR = { r: 255, g: 0, b: 255 };

function readAsset(name, encoding = 'base64') {
  const file = path.join(CLIENT, 'assets', name);
  return fs.existsSync(file) ? fs.readFileSync(file, encoding) : null;
}

/** What the app itself sends to the page. Node cannot import the client's files unbundled. */
async function importAppCode(folder) {
  const outfile = path.join(folder, 'app.mjs');
  const contents = `export * from './drawing/video/storyboard';
    export * from './components/video/webview/firstProps';`;
  const findCore = (name) => path.join(ROOT, name.replace('#core', 'core/src'), 'index.js');
  const setup = (on) => on.onResolve({ filter: /^#core/ }, (it) => ({ path: findCore(it.path) }));
  await build({
    stdin: { contents, resolveDir: path.join(CLIENT, 'src') },
    plugins: [{ name: 'core', setup }],
    bundle: true,
    format: 'esm',
    outfile,
  });
  return import(pathToFileURL(outfile));
}

async function checkPreview(stage, { timeline }) {
  const { startSec, endSec } = timeline.scenes.find(({ itemIds }) => itemIds?.length > 0);
  const playback = { positionSec: (startSec + endSec) / 2, since: null };
  const props = { ...stage.props, task: 'preview', playback };
  const { png, fontCount } = await runStage({ ...stage, props });
  const picture = sharp(Buffer.from(png.split(',')[1], 'base64'));
  const pixels = await picture.resize(32, 32).removeAlpha().raw().toBuffer();
  const isPhoto = (_, at) => at % 3 === 0 && pixels[at] - pixels[at + 1] > 200;
  assert.ok(pixels.some(isPhoto), "The frame shows the stop's photo.");
  assert.ok(fontCount > 0, 'The page has loaded its fonts.');
}

async function checkExport(stage, { timeline }, file) {
  const handle = fs.openSync(file, 'w');
  const writeChunk = (text, at) => void fs.writeSync(handle, text, at, 'base64');
  await runStage({ ...stage, props: { ...stage.props, task: 'export', writeChunk } });
  fs.closeSync(handle);
  const [video, audio] = probeStreams(file);
  assert.deepEqual([video.codec_name, video.width, video.height], ['h264', 1080, 1080]);
  assert.equal(audio.codec_name, 'aac');
  assert.ok(Math.abs(video.duration - timeline.durationSec) < 0.1);
  return `${video.nb_frames} frames of H.264 ${video.profile}`;
}

export async function check(folder) {
  installFfmpeg();
  const pages = path.join(exportRelease(folder, 'ios'), 'www.bundle');
  const page = path.join(
    pages,
    fs.readdirSync(pages).find((name) => name.endsWith('.html')),
  );
  const { buildStoryboard, writeRestartScript } = await importAppCode(folder);
  const track = JSON.parse(readAsset('music/track.json', 'utf8'));
  const storyboard = buildStoryboard(buildRoute(assembleTrip(PHOTOS, onDevice)), PROJECT, track);
  const photo = (await photoBytes({ background: PHOTO_COLOUR })).toString('base64');
  const props = {
    storyboardJson: JSON.stringify(storyboard),
    readPack: (name) => readAsset(`map/${name.replaceAll('-', '_')}.bin`),
    readPhoto: () => photo,
    readSound: () => readAsset('music/track.bin'),
  };

  const late = { page, props, open: openInChromium, afterLoad: writeRestartScript };
  await checkPreview(late, storyboard);
  console.log("The video's page starts although it has missed its first props.");

  const engines = { Chromium: openInChromium, ...(installWebKit() && { WebKit: openInWebKit }) };
  for (const [name, open] of Object.entries(engines)) {
    await checkPreview({ page, props, open }, storyboard);
    const made = await checkExport({ page, props, open }, storyboard, path.join(folder, 'a.mp4'));
    console.log(`In ${name} it previews, and exports ${made}.`);
  }
  if (!engines.WebKit) console.log('WebKitGTK is not installed, so it was not tried.');
}
