import { useState } from 'react';
import { orLog } from '../../utils/errors';

const OVER_THE_NETWORK = /^http:\/\/(?!localhost[:/])[^/]+\//;

async function rehouse(url, origin) {
  const page = await (await fetch(url)).text();
  // Metro sends no CORS header, so the page's script must not ask for one.
  const html = page.replace('<head>', `<head><base href="${origin}">`).replace(' crossorigin', '');
  return { html, baseUrl: url.replace(origin, 'http://localhost/') };
}

/**
 * Props for the stage's WebView. In development its page comes from Metro, over plain http, where a
 * WebView has no video encoder. So the page is loaded again under the name localhost, which counts
 * as secure. A release build loads a file, which is left alone.
 */
export function useSecurePage() {
  const [newSource, setNewSource] = useState(null);

  function onLoadStart({ nativeEvent: { url } }) {
    const [origin] = url.match(OVER_THE_NETWORK) ?? [];
    if (origin) rehouse(url, origin).then(setNewSource, orLog("Loading the video's page"));
  }

  // Expo sets `source` itself, and only the native props come after it.
  return { onLoadStart, ...(newSource && { nativeConfig: { props: { newSource } } }) };
}
