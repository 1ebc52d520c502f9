const { snakeCase, unionBy } = require('es-toolkit');
const {
  AndroidConfig,
  withAndroidManifest,
  withFinalizedMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');
const { writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  DEFAULT_LANGUAGE,
  ICON_FONT_PATH,
  LANGUAGES,
  loadWidgetTranslations,
} = require('./widgetResources');

/** The shortest period that Android allows. It catches a changed time zone or entitlement. */
const UPDATE_PERIOD_MILLISECONDS = 30 * 60 * 1000;

const LOCK_SCREEN_ATTRIBUTES = { 'android:widgetCategory': 'home_screen|keyguard' };

/**
 * A `name` identifies widgets that users have placed, so it must never change. `textKey` prefixes
 * the widget's `picker` translations. `attributes` are those that the library cannot set.
 */
const WIDGETS = [
  {
    name: 'HabitWidget',
    textKey: 'habit',
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable',
    previewImage: './assets/widgets/habit.png',
    attributes: { ...LOCK_SCREEN_ATTRIBUTES, 'android:minResizeHeight': '48dp' },
  },
  {
    name: 'HabitListWidget',
    textKey: 'habitList',
    minWidth: '250dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable|configuration_optional',
    previewImage: './assets/widgets/habit-list.png',
    attributes: {},
  },
  {
    name: 'RingWidget',
    textKey: 'ring',
    minWidth: '40dp',
    minHeight: '40dp',
    targetCellWidth: 1,
    targetCellHeight: 1,
    resizeMode: 'horizontal|vertical',
    previewImage: './assets/widgets/ring.png',
    attributes: LOCK_SCREEN_ATTRIBUTES,
  },
];

/** The Kotlin package of `modules/widget-providers`. */
const PROVIDERS_PACKAGE = 'expo.modules.widgetproviders';

/** The first removes the library's image provider, and the second takes over its authority. */
const IMAGE_PROVIDERS = [
  { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' },
  {
    'android:name': `${PROVIDERS_PACKAGE}.WidgetImageProvider`,
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'true',
  },
];

const FONT_PATHS = [
  ICON_FONT_PATH,
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
];

function getStringName(key) {
  return `widget_${snakeCase(key)}`;
}

/** The library's own labels and descriptions cannot be translated. */
async function writeStrings(resourceDirectory, language) {
  const { picker } = loadWidgetTranslations(language);
  const items = WIDGETS.flatMap(({ textKey }) => [`${textKey}Name`, `${textKey}Description`]).map(
    (key) =>
      AndroidConfig.Resources.buildResourceItem({ name: getStringName(key), value: picker[key] }),
  );
  const valuesDirectory = language === DEFAULT_LANGUAGE ? 'values' : `values-${language}`;
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, valuesDirectory, 'widget_strings.xml'),
    xml: { resources: { string: items } },
  });
}

async function extendProviderInfo(resourceDirectory, { name, textKey, attributes }) {
  const filePath = path.join(resourceDirectory, 'xml', `widgetprovider_${name.toLowerCase()}.xml`);
  const xml = await XML.readXMLAsync({ path: filePath });
  Object.assign(xml['appwidget-provider'].$, attributes, {
    'android:description': `@string/${getStringName(`${textKey}Description`)}`,
  });
  await XML.writeXMLAsync({ path: filePath, xml });
}

/** Overwrites the receiver that the library generates, to give it another superclass. */
async function writeReceiverClass(javaDirectory, packageName, { name }) {
  const source = `package ${packageName};

public class ${name} extends ${PROVIDERS_PACKAGE}.TapIdWidgetProvider {}
`;
  await writeFile(path.join(javaDirectory, ...packageName.split('.'), `${name}.java`), source);
}

async function writeWidgetFiles(config) {
  const mainDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main');
  const resourceDirectory = path.join(mainDirectory, 'res');
  const javaDirectory = path.join(mainDirectory, 'java');
  for (const language of LANGUAGES) await writeStrings(resourceDirectory, language);
  for (const widget of WIDGETS) {
    await extendProviderInfo(resourceDirectory, widget);
    await writeReceiverClass(javaDirectory, `${config.android.package}.widget`, widget);
  }
  return config;
}

function replaceImageProvider(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application.provider = unionBy(
    IMAGE_PROVIDERS.map((attributes) => ({ $: attributes })),
    application.provider ?? [],
    ({ $ }) => $['android:name'],
  );
  return config;
}

function withAndroidWidgets(config) {
  const widgets = WIDGETS.map(({ textKey, attributes, ...widget }) => ({
    ...widget,
    label: `@string/${getStringName(`${textKey}Name`)}`,
    updatePeriodMillis: UPDATE_PERIOD_MILLISECONDS,
  }));
  return withPlugins(config, [
    ['react-native-android-widget', { fonts: FONT_PATHS, widgets }],
    [withAndroidManifest, replaceImageProvider],
    // A finalized mod runs last, after the library has written its files.
    [withFinalizedMod, ['android', writeWidgetFiles]],
  ]);
}

module.exports = { withAndroidWidgets };
