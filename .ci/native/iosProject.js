const { PBXNativeTarget, XcodeProject } = require('@bacons/xcode');
const { IOSConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { it } = require('node:test');
const plist = require('plist');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const EXPECTED_APP_ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.icloud-container-identifiers',
  'com.apple.developer.icloud-services',
  APP_GROUPS_KEY,
];

function checkIosProject(projectDirectory, bundleId) {
  const project = XcodeProject.open(IOSConfig.Paths.getPBXProjectPath(projectDirectory));
  const targets = project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));
  const [app, extension] = targets;

  const getSetting = (target, key) => target.getDefaultConfiguration().props.buildSettings[key];
  const resolvePath = (...segments) => path.join(projectDirectory, 'ios', ...segments);
  const readPlist = (filePath) => plist.parse(readFileSync(filePath, 'utf8'));
  const readEntitlements = (target) =>
    readPlist(resolvePath(getSetting(target, 'CODE_SIGN_ENTITLEMENTS')));
  const resolveTargetFile = (target, fileName) =>
    resolvePath(path.dirname(getSetting(target, 'INFOPLIST_FILE')), fileName);
  const readAppDelegate = () => readFileSync(resolveTargetFile(app, 'AppDelegate.swift'), 'utf8');

  it('has the app and the widget extension as its targets', () => {
    assert.deepEqual(
      targets.map((target) => getSetting(target, 'PRODUCT_BUNDLE_IDENTIFIER')),
      [bundleId, `${bundleId}.widget`],
    );
  });

  it('embeds the extension in the app', () => {
    const embeddedFiles = app.props.buildPhases.flatMap((phase) => phase.props.files ?? []);
    assert.ok(
      embeddedFiles.some((file) => file.props.fileRef === extension.props.productReference),
    );
  });

  it('gives the app only the expected entitlements', () => {
    assert.deepEqual(Object.keys(readEntitlements(app)).sort(), EXPECTED_APP_ENTITLEMENTS);
  });

  it('gives the extension no entitlement but the app group', () => {
    assert.deepEqual(Object.keys(readEntitlements(extension)), [APP_GROUPS_KEY]);
  });

  it("registers the URL scheme of the widgets' links", () => {
    const { CFBundleURLTypes } = readPlist(resolveTargetFile(app, 'Info.plist'));
    assert.ok(CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('yeartile')));
  });

  it("declares Expo's scene delegate", () => {
    const { UIApplicationSceneManifest } = readPlist(resolveTargetFile(app, 'Info.plist'));
    const [scene] =
      UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  it('gives the scene delegate its React Native factory', () => {
    assert.match(readAppDelegate(), /class AppDelegate: .*\bExpoReactNativeFactoryProvider\b/);
  });

  it('leaves the start of React Native to the scene delegate', () => {
    assert.doesNotMatch(readAppDelegate(), /startReactNative|UIWindow\(/);
  });

  it('gives the extension the version and build number of the app', () => {
    const info = readPlist(resolveTargetFile(app, 'Info.plist'));
    assert.deepEqual(
      ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION'].map(
        (key) => `${getSetting(extension, key)}`,
      ),
      [info.CFBundleShortVersionString, info.CFBundleVersion],
    );
  });

  it("has the extension's font, glyph map and strings", () => {
    const { UIAppFonts } = readPlist(resolveTargetFile(extension, 'Info.plist'));
    for (const fileName of [
      ...UIAppFonts,
      'MaterialCommunityIcons.json',
      'Localizable.xcstrings',
    ]) {
      assert.ok(existsSync(resolveTargetFile(extension, `Generated/${fileName}`)), fileName);
    }
  });

  for (const target of targets) {
    const { name } = target.props;

    it(`builds ${name} for iOS 17`, () => {
      assert.equal(Number(getSetting(target, 'IPHONEOS_DEPLOYMENT_TARGET')), 17);
    });

    it(`puts ${name} in the app group`, () => {
      assert.deepEqual(readEntitlements(target)[APP_GROUPS_KEY], [`group.${bundleId}`]);
    });

    it(`declares the shared UserDefaults and no tracking in the privacy manifest of ${name}`, () => {
      const manifest = readPlist(resolveTargetFile(target, 'PrivacyInfo.xcprivacy'));
      const userDefaults = manifest.NSPrivacyAccessedAPITypes.find(
        (api) => api.NSPrivacyAccessedAPIType === 'NSPrivacyAccessedAPICategoryUserDefaults',
      );
      assert.ok(userDefaults?.NSPrivacyAccessedAPITypeReasons.includes('1C8F.1'));
      assert.equal(manifest.NSPrivacyTracking, false);
    });
  }
}

module.exports = { checkIosProject };
