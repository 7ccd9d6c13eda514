import plist from 'plist';

import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {fonts} from '../../src/theme/tokens';
import {checkProjectFileExists, readProjectFile} from './projectFiles';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const info = plist.parse(readProjectFile('ios/Kufe/Info.plist'));
const xcodeProject = readProjectFile('ios/Kufe.xcodeproj/project.pbxproj');
const podfile = readProjectFile('ios/Podfile');
const appDelegateSource = readProjectFile('ios/Kufe/AppDelegate.swift');
const sceneDelegateSource = readProjectFile('ios/Kufe/SceneDelegate.swift');

function readInfoStrings(language) {
  const text = readProjectFile(`ios/Kufe/${language}.lproj/InfoPlist.strings`);
  const entries = [...text.matchAll(/^"(\w+)" = "(.+)";$/gm)];
  return Object.fromEntries(entries.map(([, key, value]) => [key, value]));
}

function listBundledResources() {
  return [...xcodeProject.matchAll(/\/\* (\S+) in Resources \*\/,/g)].map(([, name]) => name);
}

it.each(USAGE_DESCRIPTION_KEYS)('explains %s in English and German', key => {
  expect(info[key]).toMatch(/\w+/);
  expect(readInfoStrings('en')[key]).toBe(info[key]);
  expect(readInfoStrings('de')[key]).toMatch(/\w+/);
});

it.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy', 'LaunchScreen.storyboard'])(
  'copies %s into the app',
  fileName => {
    expect(listBundledResources()).toContain(fileName);
  },
);

it.each(Object.values(fonts))('bundles and registers the font %s', family => {
  const fileName = `${family}.ttf`;

  expect(checkProjectFileExists(`src/assets/fonts/${fileName}`)).toBe(true);
  expect(listBundledResources()).toContain(fileName);
  expect(info.UIAppFonts).toContain(fileName);
});

it.each(['LaunchMark.imageset', 'Page.colorset'])("has the launch screen's %s", assetName => {
  expect(checkProjectFileExists(`ios/Kufe/Images.xcassets/${assetName}/Contents.json`)).toBe(true);
});

it('uses the scene life cycle, which the iOS 27 SDK requires', () => {
  const {UISceneConfigurations: configurations} = info.UIApplicationSceneManifest;
  const [configuration] = configurations.UIWindowSceneSessionRoleApplication;

  expect(configuration.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(xcodeProject).toContain('/* SceneDelegate.swift in Sources */,');
});

it('receives locations in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
});

it("leaves the status bar to React Native's StatusBar", () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(false);
});

it('opens a copy of a GPX file from another app', () => {
  const [declaredType] = info.UTImportedTypeDeclarations;

  expect(declaredType.UTTypeTagSpecification['public.filename-extension']).toContain('gpx');
  expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(declaredType.UTTypeIdentifier);
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(sceneDelegateSource).toContain('RCTLinkingManager.application(');
  expect(appDelegateSource).toContain('launchOptions[.url] = launchUrl');
});

it('keeps the documents directory out of iCloud backups', () => {
  expect(appDelegateSource).toContain('isExcludedFromBackup = true');
});

it('starts the component that index.js registers', () => {
  expect(appDelegateSource).toContain(`withModuleName: "${appName}"`);
});

it('has the version of package.json', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});

it.each(['Camera', 'LocationAlways', 'LocationWhenInUse'])('links the %s handler', name => {
  expect(podfile).toMatch(new RegExp(`^setup_permissions\\(.*\\b${name}\\b`, 'm'));
});

it("adds MapLibre's Swift package", () => {
  expect(podfile).toContain('$MLRN.post_install(installer)');
});

it("raises the resource bundles' deployment target, which Xcode 27 would reject", () => {
  expect(podfile).toMatch(/^ +raise_resource_bundle_deployment_targets\(installer\)$/m);
});

it('targets the iOS version that react-native-zip-archive requires', () => {
  const podspec = readProjectFile('node_modules/react-native-zip-archive/RNZipArchive.podspec');
  const [, requiredVersion] = podspec.match(/:ios, '([\d.]+)'/);

  expect(podfile).toContain(`platform :ios, '${requiredVersion}'`);
  expect(xcodeProject).toContain(`IPHONEOS_DEPLOYMENT_TARGET = ${requiredVersion};`);
});
