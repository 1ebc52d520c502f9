const { require: requireTypeScript } = require('tsx/cjs/api');

const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const ICON_FONT_PATH = require.resolve(`${ICON_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`);
const ICON_GLYPH_MAP_PATH = require.resolve(
  `${ICON_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`,
);

const DEFAULT_LANGUAGE = 'en';
const LANGUAGES = [DEFAULT_LANGUAGE, 'es'];

/** Returns the `widgets` section of the app's translations. */
function loadWidgetTranslations(language) {
  return requireTypeScript(`../src/i18n/${language}/widgets.ts`, module.filename).widgets;
}

module.exports = {
  DEFAULT_LANGUAGE,
  ICON_FONT_PATH,
  ICON_GLYPH_MAP_PATH,
  LANGUAGES,
  loadWidgetTranslations,
};
