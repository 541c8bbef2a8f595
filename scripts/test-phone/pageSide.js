// Runs in the video's page before its own code, in place of what a WebView injects. Messages go to
// the stand-in for the app, which answers with a script to run, as the real one does.
/* global APP_URL, document, window */
(function installBridge() {
  async function postMessage(body) {
    const answer = await fetch(APP_URL, { method: 'POST', body });
    window.eval(await answer.text());
  }
  const tell = (actionId, ...args) => postMessage(JSON.stringify({ data: { actionId, args } }));

  // WebKitGTK crashes if it is asked for an encoder before something has started GStreamer.
  document.createElement('video').canPlayType('video/mp4');

  window.ReactNativeWebView = { postMessage };
  window.addEventListener('load', () => tell('onLoad'));
  window.addEventListener('error', ({ message }) => tell('onPageError', message));

  const watching = setInterval(() => {
    const canvas = document.querySelector('canvas[data-frame]');
    if (!canvas) return;
    clearInterval(watching);
    const fonts = [...document.fonts].filter(({ status }) => status === 'loaded');
    tell('onFrameShown', { png: canvas.toDataURL(), fontCount: fonts.length });
  }, 100);
})();
