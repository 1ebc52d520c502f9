const { getConfig } = require('expo/config');
const path = require('node:path');

process.env.APP_VARIANT = 'development';
const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true });

// Native builds come from the root config. This project only serves JavaScript to them.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  version: exp.version,
  scheme: exp.scheme,
  userInterfaceStyle: exp.userInterfaceStyle,
  extra: exp.extra,
  ios: { bundleIdentifier: exp.ios.bundleIdentifier, buildNumber: exp.ios.buildNumber },
  android: { package: exp.android.package },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
