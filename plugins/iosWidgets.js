const { withDangerousMod, withPlugins } = require('expo/config-plugins');
const { copyFile, mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  DEFAULT_LANGUAGE,
  ICON_FONT_PATH,
  ICON_GLYPH_MAP_PATH,
  LANGUAGES,
  loadWidgetTranslations,
} = require('./widgetResources');

const GENERATED_DIRECTORY = 'targets/widget/Generated';

/** Returns the text that the extension needs without a snapshot, as an Xcode string catalog. */
function buildStringCatalog() {
  const strings = {};
  for (const language of LANGUAGES) {
    const { picker, openApp, habitUnavailable } = loadWidgetTranslations(language);
    for (const [key, value] of Object.entries({ ...picker, openApp, habitUnavailable })) {
      strings[key] ??= { extractionState: 'manual', localizations: {} };
      strings[key].localizations[language] = { stringUnit: { state: 'translated', value } };
    }
  }
  return { sourceLanguage: DEFAULT_LANGUAGE, strings, version: '1.0' };
}

async function writeExtensionResources(config) {
  const directory = path.join(config.modRequest.projectRoot, GENERATED_DIRECTORY);
  await mkdir(directory, { recursive: true });
  for (const sourcePath of [ICON_FONT_PATH, ICON_GLYPH_MAP_PATH]) {
    await copyFile(sourcePath, path.join(directory, path.basename(sourcePath)));
  }
  const catalog = JSON.stringify(buildStringCatalog(), null, 2);
  await writeFile(path.join(directory, 'Localizable.xcstrings'), catalog);
  return config;
}

function withAppGroup(config) {
  const entitlements = {
    ...config.ios.entitlements,
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  };
  return { ...config, ios: { ...config.ios, entitlements } };
}

function withIosWidgets(config) {
  return withPlugins(config, [
    withAppGroup,
    [withDangerousMod, ['ios', writeExtensionResources]],
    '@bacons/apple-targets',
  ]);
}

module.exports = { withIosWidgets };
