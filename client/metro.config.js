const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const CORE = path.resolve(__dirname, '../core');
const config = getDefaultConfig(__dirname);

require('dotenv').config({ path: path.resolve(__dirname, '../.env'), quiet: true });

/** A phone's release has no machine of a developer's to call, and its system bars plain http. */
function requireApiUrl({ dev, originModulePath }, platform) {
  const isPhoneRelease = !dev && ['ios', 'android'].includes(platform);
  if (!isPhoneRelease || originModulePath !== path.join(__dirname, 'index.js')) return;
  if (/^https:\/\/\S+$/.test(process.env.API_URL ?? '')) return;
  throw new Error("A release build needs API_URL: set it in .env to your backend's https address.");
}

// Metro's cache serves the whole machine, yet a DOM component's entry holds this checkout's path.
config.cacheVersion = __dirname;
config.watchFolders.push(CORE);
config.resolver.assetExts.push('bin', 'wasm');
config.resolver.resolveRequest = (context, name, platform) => {
  requireApiUrl(context, platform);
  const [, part] = name.match(/^#core\/(.+)/) ?? [];
  const target = part ? path.join(CORE, 'src', part, 'index.js') : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
