const withLaunchCode = require('./withLaunchCode');

// In a development build, the launcher on the phone's screen decides what to load.
const JAVASCRIPT_STARTER = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default()
    )
#endif
`;

/**
 * Expo starts JavaScript from the phone's scene, which a launch by the GPS or by a car doesn't
 * have. This starts it at launch, and a scene that comes later joins in.
 */
module.exports = (config) => withLaunchCode(config, JAVASCRIPT_STARTER);
