const path = require('node:path');

require('dotenv').config({ path: path.resolve(__dirname, '../.env'), quiet: true });

module.exports = ({ config }) => {
  const { API_URL, GOOGLE_MAPS_API_KEY: apiKey } = process.env;
  return {
    ...config,
    ios: { ...config.ios, ...(apiKey && { config: { googleMapsApiKey: apiKey } }) },
    android: { ...config.android, ...(apiKey && { config: { googleMaps: { apiKey } } }) },
    extra: { apiUrl: API_URL, hasGoogleMaps: Boolean(apiKey) },
  };
};
