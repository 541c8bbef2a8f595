const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const CORE = path.resolve(__dirname, '../core');
const config = getDefaultConfig(__dirname);

// Metro's cache serves the whole machine, yet a DOM component's entry holds this checkout's path.
config.cacheVersion = __dirname;
config.watchFolders.push(CORE);
config.resolver.assetExts.push('bin', 'wasm');
config.resolver.resolveRequest = (context, name, platform) => {
  const [, part] = name.match(/^#core\/(.+)/) ?? [];
  const target = part ? path.join(CORE, 'src', part, 'index.js') : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
