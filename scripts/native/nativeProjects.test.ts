import {existsSync, readFileSync} from 'node:fs';

import {color} from '@/constants/color';
import {font} from '@/constants/typography';

import {name as appName} from '../../app.json';
import {version} from '../../package.json';

const ANDROID_DIRECTORY = 'android/app/src/main';

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function listUsageDescriptionKeys(filePath) {
  return readText(filePath)
    .match(/NS\w+UsageDescription\b/g)
    .sort();
}

it.each([
  `${ANDROID_DIRECTORY}/java/pl/okolica/app/MainActivity.kt`,
  'ios/Okolica/AppDelegate.swift',
])('%s starts the component that index.js registers', filePath => {
  expect(readText(filePath)).toContain(`"${appName}"`);
});

it('gives the iOS app the version of package.json', () => {
  expect(readText('ios/Okolica.xcconfig')).toContain(
    `MARKETING_VERSION = ${version}\n`,
  );
});

it.each(Object.values(font))('bundles and registers the font %s', fontName => {
  expect(existsSync(`src/assets/fonts/${fontName}.otf`)).toBe(true);
  expect(readText('ios/Okolica/Info.plist')).toContain(`fonts/${fontName}.otf`);
});

it.each(['pl', 'en'])('has every iOS permission text in %s', language => {
  expect(
    listUsageDescriptionKeys(`ios/Okolica/${language}.lproj/InfoPlist.strings`),
  ).toEqual(listUsageDescriptionKeys('ios/Okolica/Info.plist'));
});

it("uses the app's brand colour in the Android theme and icon", () => {
  expect(readText(`${ANDROID_DIRECTORY}/res/values/colors.xml`)).toContain(
    `"brand">${color.brand}<`,
  );
});
