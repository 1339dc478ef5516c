// Android caps AsyncStorage at 6 MB, which a large pricebook alone would fill. The cap reserves no space.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const MEGABYTES = 512;

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MEGABYTES),
    );
    return gradle;
  });
module.exports.ANDROID_STORAGE_MEGABYTES = MEGABYTES;
