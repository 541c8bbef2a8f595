// A stand-in for the app's end of the bridge to the video's page.
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';

const PAGE_SIDE = new URL('pageSide.js', import.meta.url);
const PATIENCE_MS = 240_000;

const writeEvent = (detail) =>
  `dispatchEvent(new CustomEvent('$$dom_event', ${JSON.stringify({ detail })}))`;

/** The page as it ships, with the bridge ahead of its own code. */
function writePage(page, prelude) {
  const copy = path.join(path.dirname(page), 'bridged.html');
  const script = `<script>${prelude}\n${fs.readFileSync(PAGE_SIDE, 'utf8')}</script>`;
  fs.writeFileSync(
    copy,
    fs.readFileSync(page, 'utf8').replace('</head>', () => `${script}</head>`),
  );
  return pathToFileURL(copy).href;
}

/**
 * Opens the page with `props` until it has shown a frame, finished a video or failed. Given an
 * `afterLoad` script, the page gets that and no first props, as when Android loses the race.
 */
export async function runStage({ page, open, props, afterLoad }) {
  let resolve, reject;
  const outcome = new Promise((...ends) => ([resolve, reject] = ends));
  const fail = (message) => reject(new Error(message));
  const all = { ...props, onReady() {}, onProgress() {}, onDone: resolve, onFailure: fail };
  const actions = { ...all, onFrameShown: resolve, onPageError: (it) => afterLoad || fail(it) };

  const server = http.createServer(async (request, response) => {
    const { uid, actionId, args } = JSON.parse(await text(request)).data;
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (actionId === 'onLoad') return response.end(afterLoad?.(all));
    const data = { uid, actionId, result: await actions[actionId](...args) };
    return response.end(writeEvent({ type: '$$native_action_result', data }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  // JSON leaves the functions out of the props, and the page calls them by name.
  const names = Object.keys(all).filter((name) => typeof all[name] === 'function');
  const prelude = [
    `const APP_URL = 'http://127.0.0.1:${server.address().port}';`,
    afterLoad ? '' : `window.$$EXPO_INITIAL_PROPS = ${JSON.stringify({ names, props })};`,
  ];
  const opening = Promise.resolve(open(writePage(page, prelude.join('\n'))));
  const timer = setTimeout(fail, PATIENCE_MS, 'The page did not finish.');
  try {
    return (await Promise.all([outcome, opening]))[0];
  } finally {
    clearTimeout(timer);
    await opening.then((close) => close());
    server.close().closeAllConnections();
  }
}
