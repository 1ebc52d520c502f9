const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel's module transform adds no getter for each export, which makes the bytecode smaller.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false },
});

module.exports = config;
