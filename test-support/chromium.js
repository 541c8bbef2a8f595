import which from 'which';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

export const findBrowser = () =>
  BROWSERS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

export const browserOptions = () => ({ executablePath: findBrowser(), args: ['--disable-quic'] });
