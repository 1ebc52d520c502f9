const { withAppBuildGradle } = require('expo/config-plugins');

/**
 * Lets R8 optimize release builds, as Play requires. The template's default rules contain
 * `-dontoptimize`, and expo-build-properties has no setting for them.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    gradleConfig.modResults.contents = gradleConfig.modResults.contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return gradleConfig;
  });
