const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares it for every app, and Apple refuses a mode that goes unused. */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
