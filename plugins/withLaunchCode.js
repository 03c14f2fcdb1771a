const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH = /^ *return super\.application\(application, didFinishLaunchingWithOptions/m;

/** Has an iPhone run some lines of Swift at each launch. */
module.exports = (config, swift) =>
  withAppDelegate(config, (mod) => {
    const contents = mod.modResults.contents.replace(swift, '');
    if (!END_OF_LAUNCH.test(contents)) throw new Error('Tarnway needs Expo’s own AppDelegate.');
    mod.modResults.contents = contents.replace(END_OF_LAUNCH, `${swift}$&`);
    return mod;
  });
