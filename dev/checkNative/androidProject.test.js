import {XMLParser} from 'fast-xml-parser';

import {name as appName} from '../../app.json';
import {darkColors, lightColors} from '../../src/theme/colors';
import {listProjectFiles, readProjectFile} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function parseXml(relativePath) {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    removeNSPrefix: true,
  });
  return parser.parse(readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`), true);
}

const {manifest} = parseXml('AndroidManifest.xml');
const {application} = manifest;
const mainActivitySource = readProjectFile(`${MAIN_DIRECTORY}/java/app/kufe/MainActivity.kt`);

it.each([
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'CAMERA',
  'VIBRATE',
])('declares the permission %s', name => {
  expect(manifest['uses-permission']).toContainEqual({name: `android.permission.${name}`});
});

it("gives Notifee's service the type location", () => {
  expect(application.service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'location',
    replace: 'android:foregroundServiceType',
  });
});

it('opens GPX files from other apps', () => {
  const viewFilter = application.activity['intent-filter'].find(
    filter => filter.action.name === 'android.intent.action.VIEW',
  );

  expect(viewFilter.data).toEqual(
    expect.arrayContaining([{scheme: 'content'}, {mimeType: 'application/gpx+xml'}]),
  );
});

it('keeps files and the database out of cloud backups', () => {
  const rules = parseXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  expect(rules['cloud-backup'].exclude.map(rule => rule.domain)).toEqual(
    expect.arrayContaining(['file', 'database']),
  );
});

it.each([
  ['drawable', 'ic_notification'],
  ['drawable', 'launch_mark'],
  ['mipmap', 'ic_launcher'],
  ['mipmap', 'ic_launcher_round'],
])('has the resource %s/%s', (type, name) => {
  expect(listProjectFiles(`${MAIN_DIRECTORY}/res`)).toContainEqual(
    expect.stringMatching(`^${type}[\\w-]*.${name}\\.`),
  );
});

it.each([
  ['values', lightColors],
  ['values-night', darkColors],
])("draws the launch screen in the theme's page color (%s)", (directory, colors) => {
  const {resources} = parseXml(`res/${directory}/colors.xml`);

  expect(resources.color).toContainEqual({name: 'page', '#text': colors.page});
});

it('starts the component that index.js registers', () => {
  expect(mainActivitySource).toContain(`getMainComponentName(): String = "${appName}"`);
});

it('installs the fragment factory before the activity is restored', () => {
  expect(mainActivitySource).toMatch(/RNScreensFragmentFactory\(\).*super\.onCreate/s);
});

it('compiles the env file into the app', () => {
  expect(readProjectFile('android/app/build.gradle')).toMatch(/^apply from: .*dotenv\.gradle"$/m);
});
