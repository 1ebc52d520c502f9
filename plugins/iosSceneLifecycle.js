const { withAppDelegate, withInfoPlist, withPlugins } = require('expo/config-plugins');

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      { UISceneConfigurationName: 'Main', UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ],
  },
};

/** The block of the template that creates the window and starts React Native in it. */
const WINDOW_SETUP_PATTERN = /^#if .*\n +window = UIWindow\([^#]*#endif\n\n/m;

function addSceneManifest(config) {
  config.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
  return config;
}

/** The scene delegate creates the window instead, with the app delegate's factory. */
function removeWindowSetup(config) {
  config.modResults.contents = config.modResults.contents
    .replace(WINDOW_SETUP_PATTERN, '')
    .replace(': ExpoAppDelegate {', ': ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  return config;
}

/**
 * Adopts UIKit's scene life cycle, without which an app built with Xcode 27 crashes at launch.
 * The template of Expo 58 has it, so delete this plugin with that upgrade.
 */
module.exports = (config) =>
  withPlugins(config, [
    [withInfoPlist, addSceneManifest],
    [withAppDelegate, removeWindowSetup],
  ]);
