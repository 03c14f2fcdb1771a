const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;

/** Android's AsyncStorage refuses every write beyond 6 MB, which a large library reaches. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return mod;
  });
