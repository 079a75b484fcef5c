import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { difference, uniq } from 'es-toolkit';

import appPackage from '../../apps/mobile/package.json' with { type: 'json' };
import { ROOT_DIRECTORY } from '../../dev/server/expo-process.ts';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  // Expo applies expo-dev-client's plugin to every workspace. Its build phase strips this from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** Returns every match of `pattern` in the files that `globs` select. */
function findMatches(globs: string[], pattern: RegExp): string[] {
  return globSync(globs, { cwd: ROOT_DIRECTORY }).flatMap(
    (path) => readFileSync(join(ROOT_DIRECTORY, path), 'utf8').match(pattern) ?? [],
  );
}

/** Merges the app's manifest with those of its libraries, as Gradle does. Maven dependencies are not covered. */
function listAndroidPermissions(projectDirectory: string): string[] {
  const libraryManifests = Object.keys(appPackage.dependencies).map(
    (name) => `{.,apps/mobile}/node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const elements = findMatches(
    [`${projectDirectory}/android/app/src/main/AndroidManifest.xml`, ...libraryManifests],
    /<uses-permission[^>]*>/g,
  );
  const getNames = (element: string): string[] => element.match(/(?<=android:name=")[^"]+/g) ?? [];
  const removals = elements.filter((element) => element.includes('tools:node="remove"'));
  return difference(uniq(elements.flatMap(getNames)), removals.flatMap(getNames)).sort();
}

/** Asserts that the native projects in `projectDirectory` declare exactly the expected permissions. */
export function checkPermissions(projectDirectory: string): void {
  const infoPlists = [`${projectDirectory}/ios/*/Info.plist`];
  assert.deepEqual(findMatches(infoPlists, /NS\w+UsageDescription\w*/g).sort(), EXPECTED_IOS_PERMISSIONS);
  const xcodeProjects = [`${projectDirectory}/ios/*/project.pbxproj`];
  assert.notDeepEqual(findMatches(xcodeProjects, /Delete :NSLocalNetworkUsageDescription/g), []);
  // A library's default permission text starts this way.
  assert.deepEqual(findMatches(infoPlists, /Allow \$\(PRODUCT_NAME\)[^<]*/g), []);
  assert.deepEqual(findMatches(infoPlists, /UIBackgroundModes<\/key>\s*<array>\s*<string>[^<]*/g), []);
  assert.deepEqual(listAndroidPermissions(projectDirectory), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(findMatches([`${projectDirectory}/ios/*/PrivacyInfo.xcprivacy`], /DataTypeHealth/g).length, 1);
  console.log(
    `Permissions: ${EXPECTED_IOS_PERMISSIONS.length} on iOS and ${EXPECTED_ANDROID_PERMISSIONS.length} on Android, as expected`,
  );
}
