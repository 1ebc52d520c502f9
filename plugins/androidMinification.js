const {
  AndroidConfig,
  withAppBuildGradle,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

function enableMinification(config) {
  config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    config.modResults,
    'android.enableMinifyInReleaseBuilds',
    'true',
  );
  return config;
}

/** The template's default rules contain `-dontoptimize`. */
function enableOptimization(config) {
  config.modResults.contents = config.modResults.contents.replace(
    'proguard-android.txt',
    'proguard-android-optimize.txt',
  );
  return config;
}

/** Runs R8 on release builds. Play requires shrunk, optimized and obfuscated code from February 2027. */
module.exports = (config) =>
  withPlugins(config, [
    [withGradleProperties, enableMinification],
    [withAppBuildGradle, enableOptimization],
  ]);
