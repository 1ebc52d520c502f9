module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper's barrel imports, so that only the components in use are bundled.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
