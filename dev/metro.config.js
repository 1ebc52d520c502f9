const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
