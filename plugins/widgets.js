const { withPlugins } = require('expo/config-plugins');

const { withAndroidWidgets } = require('./androidWidgets');
const { withIosWidgets } = require('./iosWidgets');

/** Adds the widgets to both native projects. Every identifier derives from the app's own. */
module.exports = (config) => withPlugins(config, [withIosWidgets, withAndroidWidgets]);
