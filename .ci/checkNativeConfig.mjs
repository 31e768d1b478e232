// Checks the native projects that src/app.config.js generates.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import runPrebuild from './runPrebuild.mjs';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const APP_DELEGATE_PATH = 'ios/Prumo/AppDelegate.swift';
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
const listUsageKeys = (text) => listMatches(text, /(\w+UsageDescription)/g);
const listFirebaseModules = (project, platform) =>
  project.listLinkedModules(platform).filter((name) => name.includes('firebase'));

describe('without build settings', () => {
  const project = runPrebuild();
  const manifest = project.readFile(MANIFEST_PATH);
  const infoPlist = project.readFile('ios/Prumo/Info.plist');

  test('the manifest requests only the permissions that the app uses', () => {
    assert.deepEqual(listMatches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('the manifest removes the permissions that libraries add by default', () => {
    assert.deepEqual(listMatches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*"remove"/g), [
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the manifest keeps app data out of backups and transfers', () => {
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  });

  test('Info.plist declares only the permissions that the app uses or links', () => {
    assert.deepEqual(listUsageKeys(infoPlist), USAGE_KEYS);
  });

  test("Info.plist keeps no library's default permission text", () => {
    assert.deepEqual(listMatches(infoPlist, /(\w+UsageDescription)<\/key>\s*<string>O Prumo /g), USAGE_KEYS);
  });

  for (const locale of ['pt-BR', 'en']) {
    test(`each iOS permission has a text in ${locale}`, () => {
      const strings = project.readFile(`ios/Prumo/Supporting/${locale}.lproj/InfoPlist.strings`);

      assert.deepEqual(listUsageKeys(strings), USAGE_KEYS);
    });
  }

  test('Info.plist permits the background task', () => {
    assert.match(infoPlist, /<string>processing<\/string>/);
    assert.match(infoPlist, /<string>com\.expo\.modules\.backgroundtask\.processing<\/string>/);
  });

  test('Info.plist declares the scene delegate that iOS 27 requires', () => {
    assert.match(infoPlist, /UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</s);
  });

  test('the iOS app evaluates its bundle at launch, without waiting for a scene', () => {
    assert.match(
      project.readFile(APP_DELEGATE_PATH),
      /initializeReactHost\(.*return super\.application\(application, didFinishLaunching/s,
    );
  });

  test('the iOS app excludes its document directory from backups at launch', () => {
    assert.match(
      project.readFile(APP_DELEGATE_PATH),
      /\.documentDirectory.*isExcludedFromBackup = true.*return super\.application\(application, didFinishLaunching/s,
    );
  });

  for (const platform of ['android', 'apple']) {
    test(`${platform} links the module that flushes files`, () => {
      const flushModule = project.resolveExpoModules(platform).find(({ packageName }) => packageName === 'file-flush');

      assert.match(JSON.stringify(flushModule), /FileFlushModule/);
    });
  }

  test('Gradle has 1 GB of metaspace', () => {
    assert.deepEqual(listMatches(project.readFile('android/gradle.properties'), /^org.*MaxMetaspaceSize=(\w+)/gm), [
      '1024m',
    ]);
  });

  test('only android links react-native-permissions', () => {
    const isLinked = (platform) => project.listLinkedModules(platform).includes('react-native-permissions');

    assert.deepEqual(['android', 'ios'].filter(isLinked), ['android']);
  });

  for (const platform of ['android', 'ios']) {
    test(`${platform} does not link Firebase`, () => {
      assert.deepEqual(listFirebaseModules(project, platform), []);
    });
  }
});

describe('with a Google Maps key and Firebase service files', () => {
  const project = runPrebuild({
    env: { GOOGLE_MAPS_ANDROID_KEY: 'test-key' },
    files: { 'google-services.json': '{}', 'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>' },
  });

  test('the manifest holds the key', () => {
    assert.match(project.readFile(MANIFEST_PATH), /"com\.google\.android\.geo\.API_KEY" android:value="test-key"/);
  });

  test('Gradle applies the Crashlytics plugin', () => {
    assert.match(project.readFile('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  });

  test('the iOS app configures Firebase before it evaluates its bundle', () => {
    assert.match(project.readFile(APP_DELEGATE_PATH), /FirebaseApp\.configure\(\).*initializeReactHost/s);
  });

  test('the Podfile installs Firebase without Swift Package Manager, which rejects static frameworks', () => {
    assert.match(project.readFile('ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  });

  for (const platform of ['android', 'ios']) {
    test(`${platform} links Firebase`, () => {
      assert.deepEqual(listFirebaseModules(project, platform), [
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
      ]);
    });
  }
});
