/** What the native projects ask of the system, read from the files that `expo prebuild` writes. */
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { beforeAll, describe, expect, test } from 'vitest';
import { PHONE_APP_DIR, runExpo } from '../../dev/expo';

/** A copy, since prebuild rewrites package.json and would replace a developer's native folders. */
const PROJECT = join(import.meta.dirname, '../../.cache/prebuild');

beforeAll(async () => {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(join(PHONE_APP_DIR, name), join(PROJECT, name), { recursive: true });
  }
  await runExpo(PROJECT, ['prebuild', '--no-install']);
});

const read = (path: string) => readFileSync(join(PROJECT, path), 'utf8');

const elementsIn = (path: string, tag: string) =>
  Array.from(new DOMParser().parseFromString(read(path), 'text/xml').getElementsByTagName(tag));

/** The strings under each key of a property list. */
function readPlist(path: string): Record<string, string[]> {
  const entries = elementsIn(path, 'key').map((key) => [
    key.textContent,
    key.nextSibling.nextSibling.textContent.trim().split(/\s*\n\s*/),
  ]);
  return Object.fromEntries(entries);
}

describe('iOS', () => {
  const info = () => readPlist('ios/DriverAlert/Info.plist');

  test('says why, in its own words, for each thing that it asks for and no other', () => {
    const reasons = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    const about = (words: RegExp) => [expect.stringMatching(words)];
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: about(/photos of what you sell/),
      NSLocationAlwaysAndWhenInUseUsageDescription: about(/screen locked/),
      NSLocationWhenInUseUsageDescription: about(/hazards and routes/),
      NSMicrophoneUsageDescription: about(/assistant listens/),
      NSPhotoLibraryUsageDescription: about(/choose photos/),
      NSSpeechRecognitionUsageDescription: about(/turned into text/),
    });
  });

  test('runs in the background for audio and location alone', () => {
    expect(info().UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('needs no entitlement, so any Apple account can sign it', () => {
    expect(readPlist('ios/DriverAlert/DriverAlert.entitlements')).toEqual({});
  });

  test('opens driveralert:// links', () => {
    expect(info().CFBundleURLSchemes).toEqual(['driveralert', 'org.driveralert.app']);
  });
});

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const valuesIn = (path: string, tag: string, attribute: string) =>
    elementsIn(path, tag).flatMap((element) => element.getAttribute(`android:${attribute}`) || []);

  test('has the permissions that it needs and no other, with those of its libraries merged in', () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map((name) => `../../node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(join(PROJECT, path)));
    const asked = new Set(
      [MANIFEST, ...libraries].flatMap((path) => valuesIn(path, 'uses-permission', 'name')),
    );
    for (const element of elementsIn(MANIFEST, 'uses-permission')) {
      if (element.getAttribute('tools:node') === 'remove') {
        asked.delete(element.getAttribute('android:name'));
      }
    }
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      // expo-task-manager hands over each fix as a persisted job, which Android refuses without it.
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('keeps its storage out of cloud backups', () => {
    expect(valuesIn(MANIFEST, 'application', 'allowBackup')).toEqual(['false']);
  });

  test('opens driveralert:// links', () => {
    const filters = elementsIn(MANIFEST, 'data').filter(
      ({ parentNode }) => parentNode.nodeName === 'intent-filter',
    );
    expect(filters.map((data) => data.getAttribute('android:scheme'))).toEqual(['driveralert']);
  });
});
