const path = require('node:path');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

require('dotenv').config({ path: path.resolve(__dirname, '../.env'), quiet: true });

/** The app is in English. Android would mirror it on a phone set to Arabic or Hebrew, pins and all. */
const withLeftToRight = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

module.exports = ({ config }) => {
  const { API_URL, GOOGLE_MAPS_API_KEY: apiKey } = process.env;
  return withLeftToRight({
    ...config,
    ios: { ...config.ios, ...(apiKey && { config: { googleMapsApiKey: apiKey } }) },
    android: { ...config.android, ...(apiKey && { config: { googleMaps: { apiKey } } }) },
    extra: { apiUrl: API_URL, hasGoogleMaps: Boolean(apiKey) },
  });
};
