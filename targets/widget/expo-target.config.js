const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'YeartileWidgets',
  displayName: config.name,
  // SharedStore.swift derives the app group by removing this suffix.
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  frameworks: ['StoreKit'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
