/** Checks the native settings that must agree with other files, and that no build would report. */
const fs = require('node:fs');
const path = require('node:path');

const {name: appName} = require('../app.json');
const configureBabel = require('../babel.config');
const {version} = require('../package.json');
const {linking} = require('../src/navigation/linking');
const palette = require('../src/theme/palette.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_DIRECTORY = 'android/app/src/main';
const INFO_PLIST = 'ios/Yamaa/Info.plist';
const XCODE_PROJECT = 'ios/Yamaa.xcodeproj/project.pbxproj';

const urlScheme = linking.prefixes[0].replace('://', '');
const fontFileNames = fs
  .readdirSync(path.join(ROOT_DIRECTORY, 'src/assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'))
  .sort();

/** Returns the distinct values of the first group of `pattern` in the file, sorted. */
function findValues(filePath, pattern) {
  const text = fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
}

it.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  [XCODE_PROJECT, /MARKETING_VERSION = (.+);/g],
])('%s has the version of package.json', (filePath, pattern) => {
  expect(findValues(filePath, pattern)).toEqual([version]);
});

it.each([
  [`${ANDROID_DIRECTORY}/java/com/yamaa/app/MainActivity.kt`, /getMainComponentName.+"(.+)"/g],
  ['ios/Yamaa/SceneDelegate.swift', /withModuleName: "(.+)"/g],
])('%s starts the registered component', (filePath, pattern) => {
  expect(findValues(filePath, pattern)).toEqual([appName]);
});

it.each([
  [`${ANDROID_DIRECTORY}/AndroidManifest.xml`, /android:scheme="(.+)"/g],
  [INFO_PLIST, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.+)</g],
])('%s registers the scheme of the link table', (filePath, pattern) => {
  expect(findValues(filePath, pattern)).toEqual([urlScheme]);
});

it.each([
  [INFO_PLIST, /<string>(.+\.ttf)</g],
  [XCODE_PROJECT, /\* (\S+\.ttf) in Resources \*\/,/g],
])('%s lists every font file', (filePath, pattern) => {
  expect(findValues(filePath, pattern)).toEqual(fontFileNames);
});

it.each(['en', 'ar'])('has every iOS usage description in %s', language => {
  const pattern = /(NS\w+UsageDescription)/g;

  expect(findValues(`ios/Yamaa/${language}.lproj/InfoPlist.strings`, pattern)).toEqual(
    findValues(INFO_PLIST, pattern),
  );
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('launches Android on the background of the %s theme', (scheme, directory) => {
  const filePath = `${ANDROID_DIRECTORY}/res/${directory}/colors.xml`;

  expect(findValues(filePath, /"background">(.+)</g)).toEqual([palette[scheme].background]);
});

it.each([undefined, 'http://api.example.com'])('refuses a release with API_URL %s', apiUrl => {
  const environment = jest.replaceProperty(process, 'env', {API_URL: apiUrl});

  expect(() => configureBabel({env: name => name === 'production'})).toThrow(/HTTPS/);
  environment.restore();
});
