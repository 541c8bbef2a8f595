// Each opens a page from a file, with a WebView's right to read other files, and gives its `close`.
import { spawn } from 'node:child_process';
import fs from 'node:fs';
import { chromium } from '@playwright/test';
import { browserOptions } from '../../test-support/chromium.js';
import { installBrowser, installFromDebian, onPath } from '../setup/browser.js';

// The driver's package brings a small browser. The plugins are WebKitGTK's video encoders.
const WEBKIT_PACKAGES = ['webkit2gtk-driver', 'xvfb', 'xauth', 'gstreamer1.0-plugins-bad'];

export async function openInChromium(url) {
  installBrowser();
  const { args, ...options } = browserOptions();
  const browser = await chromium.launch({
    ...options,
    args: [...args, '--allow-file-access-from-files'],
  });
  await (await browser.newPage()).goto(url);
  return () => browser.close();
}

const findMiniBrowser = () =>
  onPath('xvfb-run') &&
  fs
    .readdirSync('/usr/lib')
    .flatMap((at) => ['4.1', '4.0'].map((api) => `/usr/lib/${at}/webkit2gtk-${api}/MiniBrowser`))
    .find((file) => fs.existsSync(file));

/** Whether WebKitGTK is here, after installing it where that is possible. */
export const installWebKit = () =>
  Boolean(findMiniBrowser()) || installFromDebian(...WEBKIT_PACKAGES);

export function openInWebKit(url) {
  const browser = [findMiniBrowser(), '--allow-file-access-from-file-urls=true', url];
  const { pid } = spawn('xvfb-run', ['-a', ...browser], { detached: true, stdio: 'ignore' });
  return () => process.kill(-pid);
}
