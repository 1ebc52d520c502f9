const { XML } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { it } = require('node:test');

const { dependencies } = require('../../package.json');

/** Declared by the app, its local modules and its npm dependencies. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Sync status
  'android.permission.DETECT_SCREEN_CAPTURE', // expo-screen-capture fails to start without it
  'android.permission.INTERNET', // Sync
  'android.permission.POST_NOTIFICATIONS', // Reminders
  'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders after a restart
  'android.permission.SCHEDULE_EXACT_ALARM', // Reminders on time
  'android.permission.USE_BIOMETRIC', // App lock
  'android.permission.USE_FINGERPRINT', // App lock before Android 9
  'android.permission.VIBRATE', // Haptics
  'com.android.vending.BILLING', // Pro
];

const WIDGET_CATEGORIES = {
  HabitWidget: 'home_screen|keyguard',
  HabitListWidget: 'home_screen',
  RingWidget: 'home_screen|keyguard',
};

const PROVIDERS_PACKAGE = 'expo.modules.widgetproviders';
const WIDGET_LIBRARY_MANIFEST_PATH =
  'node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml';

const getName = (element) => element.$['android:name'];

async function readPermissions(manifestPath) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return manifest['uses-permission'] ?? [];
}

function checkAndroidProject(projectDirectory, packageName) {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  const readXml = (filePath) => XML.readXMLAsync({ path: path.resolve(mainDirectory, filePath) });
  const readApplication = async () => (await readXml(manifestPath)).manifest.application[0];
  const readGradleFile = (filePath) =>
    readFileSync(path.join(projectDirectory, 'android', filePath), 'utf8');
  const getClassPath = (className) =>
    path.join(mainDirectory, 'java', `${className.replaceAll('.', '/')}.java`);
  const hasClass = (className) => existsSync(getClassPath(className));

  function listLibraryManifestPaths() {
    const moduleNames = readdirSync(path.join(projectDirectory, 'modules'));
    return [
      ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
      ...moduleNames.map((name) => `modules/${name}`),
    ]
      .map((library) =>
        path.join(projectDirectory, library, 'android/src/main/AndroidManifest.xml'),
      )
      .filter((filePath) => existsSync(filePath));
  }

  it('requests exactly the expected permissions', async () => {
    const manifestPaths = [manifestPath, ...listLibraryManifestPaths()];
    const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
    const blockedNames = permissions.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const names = new Set(permissions.map(getName).filter((name) => !blockedNames.includes(name)));
    assert.deepEqual([...names].sort(), EXPECTED_PERMISSIONS);
  });

  it('minifies the release build', () => {
    assert.match(
      readGradleFile('gradle.properties'),
      /^android.enableMinifyInReleaseBuilds=true$/m,
    );
  });

  it('optimizes the release build', () => {
    assert.match(readGradleFile('app/build.gradle'), /proguard-android-optimize\.txt/);
  });

  it('has the widget configuration activity', async () => {
    const { activity } = await readApplication();
    assert.ok(activity.map(getName).includes('.WidgetConfigurationActivity'));
    assert.ok(hasClass(`${packageName}.WidgetConfigurationActivity`));
  });

  it("replaces the widget library's image provider under the same authority", async () => {
    const libraryManifest = await readXml(
      path.join(projectDirectory, WIDGET_LIBRARY_MANIFEST_PATH),
    );
    const [{ $: libraryAttributes }] = libraryManifest.manifest.application[0].provider;
    const { provider } = await readApplication();
    assert.deepEqual(
      provider.map(({ $ }) => $),
      [
        {
          'android:name': `com.reactnativeandroidwidget${libraryAttributes['android:name']}`,
          'tools:node': 'remove',
        },
        { ...libraryAttributes, 'android:name': `${PROVIDERS_PACKAGE}.WidgetImageProvider` },
      ],
    );
  });

  it("has the widgets' fonts", () => {
    const fonts = ['Inter_400Regular', 'Inter_600SemiBold', 'MaterialCommunityIcons'];
    for (const font of fonts) {
      assert.ok(existsSync(path.join(mainDirectory, `assets/fonts/${font}.ttf`)), font);
    }
  });

  for (const [widgetName, category] of Object.entries(WIDGET_CATEGORIES)) {
    const resourceName = widgetName.toLowerCase();
    const findReceiver = async () =>
      (await readApplication()).receiver.find((item) => getName(item) === `.widget.${widgetName}`);
    const readProviderInfo = async () =>
      (await readXml(`res/xml/widgetprovider_${resourceName}.xml`))['appwidget-provider'].$;

    it(`has a private receiver for ${widgetName}`, async () => {
      assert.equal((await findReceiver()).$['android:exported'], 'false');
      assert.ok(hasClass(`${packageName}.widget.${widgetName}`));
    });

    it(`gives each tap on ${widgetName} an id`, () => {
      const source = readFileSync(getClassPath(`${packageName}.widget.${widgetName}`), 'utf8');
      assert.ok(source.includes(`extends ${PROVIDERS_PACKAGE}.TapIdWidgetProvider`), source);
    });

    it(`offers ${widgetName} for ${category}`, async () => {
      assert.equal((await readProviderInfo())['android:widgetCategory'], category);
    });

    it(`updates ${widgetName} every 30 minutes`, async () => {
      assert.equal((await readProviderInfo())['android:updatePeriodMillis'], '1800000');
    });

    it(`has a picker preview for ${widgetName}`, () => {
      assert.ok(existsSync(path.join(mainDirectory, `res/drawable/${resourceName}_preview.png`)));
    });

    it(`names and describes ${widgetName} in English and Spanish`, async () => {
      const label = (await findReceiver()).$['android:label'];
      const description = (await readProviderInfo())['android:description'];
      for (const directory of ['values', 'values-es']) {
        const { resources } = await readXml(`res/${directory}/widget_strings.xml`);
        const references = resources.string.map(({ $ }) => `@string/${$.name}`);
        assert.ok(references.includes(label) && references.includes(description), directory);
      }
    });
  }
}

module.exports = { checkAndroidProject };
