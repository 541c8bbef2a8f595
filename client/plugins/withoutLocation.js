const { withInfoPlist } = require('expo/config-plugins');

/** Expo's own step for react-native-maps adds a location prompt to iOS, which this takes out. */
module.exports = (config) =>
  withInfoPlist(config, (withPlist) => {
    delete withPlist.modResults.NSLocationWhenInUseUsageDescription;
    return withPlist;
  });
