/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const app = join(__dirname, '..');
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
const matches = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, found]) => found).sort();

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(app, name), join(copy, name), { recursive: true });
  symlinkSync(
    join(app, '../node_modules'),
    join(copy, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'prebuild',
      '--no-install',
      '--template',
      join(app, '../node_modules/expo/template.tgz'),
    ],
    {
      cwd: copy,
      stdio: 'pipe',
      env: {
        PATH: process.env.PATH,
        HOME: copy,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_MAPS_ANDROID_KEY: 'android-key',
        GOOGLE_MAPS_IOS_KEY: 'ios-key',
      },
    },
  );
});
afterAll(() => rmSync(copy, { recursive: true }));

test('Android asks for what the app uses and nothing else, its libraries included', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const libraries = Object.keys(
    JSON.parse(read('package.json')).dependencies,
  ).map((name) => {
    try {
      return read(`node_modules/${name}/android/src/main/AndroidManifest.xml`);
    } catch {
      return '';
    }
  });
  const asked = matches(
    manifest + libraries.join(),
    /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
  );
  const removed = matches(
    manifest,
    /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*tools:node="remove"/g,
  );
  expect([...new Set(asked)].filter((name) => !removed.includes(name))).toEqual(
    [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ],
  );
  expect(libraries.join()).toContain(
    'android:foregroundServiceType="location"',
  );
  expect(manifest).toMatch(/geo\.API_KEY" android:value="android-key"/);
});

test('iOS asks for what the app uses and nothing else, in both languages', () => {
  const info = read('ios/EventPhotoSales/Info.plist');
  const reasons = /(NS\w+UsageDescription)/g;
  const [modes] = matches(info, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  const french = read(
    'ios/EventPhotoSales/Supporting/fr.lproj/InfoPlist.strings',
  );
  expect(matches(info, reasons)).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(info).not.toContain('Allow $(PRODUCT_NAME)');
  expect(matches(french, reasons)).toEqual(matches(info, reasons));
  expect(french).toContain('téléphone verrouillé');
  expect(french).toMatch(/NSMotionUsageDescription"? = ".*mouvement/);
  expect(matches(modes, /<string>(\w+)/g)).toEqual(['location', 'processing']);
  expect(info).toContain('BGTaskSchedulerPermittedIdentifiers');
  expect(
    read('ios/EventPhotoSales/EventPhotoSales.entitlements'),
  ).not.toContain('<key>');
  expect(read('ios/EventPhotoSales/AppDelegate.swift')).toContain(
    'provideAPIKey("ios-key")',
  );
});

test('iOS starts React Native from a scene, as iOS 27 demands', () => {
  const [sceneClass] = matches(
    read('ios/EventPhotoSales/Info.plist'),
    /UISceneDelegateClassName<\/key>\s*<string>(\w+)/g,
  );
  expect(
    read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${sceneClass})`);
  const delegate = read('ios/EventPhotoSales/AppDelegate.swift');
  expect(delegate).toMatch(
    /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
  );
  expect(delegate).not.toMatch(/UIWindow\(frame|startReactNative/);
});

test('what the app stores stays out of cloud backups', () => {
  const [launch] = matches(
    read('ios/EventPhotoSales/AppDelegate.swift'),
    /didFinishLaunchingWithOptions launchOptions(.*?)return super/gs,
  );
  expect(launch).toMatch(
    /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
  );
  // AsyncStorage has a folder of its own, which it excludes unless this key says otherwise.
  const key = 'RCTAsyncStorageExcludeFromBackup';
  expect(
    read(
      'node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm',
    ),
  ).toMatch(new RegExp(`${key}.*?== nil\\) \\{[^}]*= @YES`, 's'));
  expect(read('ios/EventPhotoSales/Info.plist')).not.toContain(key);
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  );
});

test('plain HTTP reaches a development machine, and not the internet from a release', () => {
  const info = read('ios/EventPhotoSales/Info.plist');
  expect(info).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  const cleartext = 'usesCleartextTraffic="true"';
  expect(read('android/app/src/debug/AndroidManifest.xml')).toContain(
    cleartext,
  );
  expect(read('android/app/src/main/AndroidManifest.xml')).not.toContain(
    cleartext,
  );
});

test("pod install has iOS's picker go on past a photo that iCloud cannot give", () => {
  const [, script, handler] =
    /^system\('node', '(.+?)', '(.+?)', chdir: __dir__/m.exec(
      read('ios/Podfile'),
    );
  const source = join(copy, 'ios', handler);
  // A precompiled picker would ignore its source.
  expect(existsSync(join(source, '../../prebuilds'))).toBe(false);

  // On a copy, so that the installed package stays as it is.
  cpSync(source, join(copy, 'Handler.swift'));
  const patch = () =>
    execFileSync(process.execPath, [script, '../Handler.swift'], {
      cwd: join(copy, 'ios'),
    });
  patch();
  patch();
  const patched = read('Handler.swift');
  expect(patched).not.toContain('try await itemProvider.loadImageData');
  expect(matches(patched, /else \{\s+return AssetInfo\((uri: "")/g)).toEqual([
    'uri: ""',
  ]);
});

test("Android's storage has room past its default of 6 MB", () => {
  expect(read('android/gradle.properties')).toMatch(
    /^AsyncStorage_db_size_in_MB=200$/m,
  );
});
