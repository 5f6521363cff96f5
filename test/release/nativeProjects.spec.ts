/** Generates the iOS and Android projects, which takes neither SDK, and reads their settings. */
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { expect, test } from '@playwright/test';
import { AndroidConfig, XML } from 'expo/config-plugins';

const ROOT = join(__dirname, '../..');
const SOURCES = ['app.json', 'package.json', 'assets', 'plugins'];
const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
let copy: string;

const iosFile = (name: string) => readFileSync(join(copy, 'ios/Evcek', name), 'utf8');
const iosPlist = (name: string) => plist.parse(iosFile(name));
const androidPath = (name: string) => join(copy, 'android/app/src/main', name);
const appManifest = () => readAndroidManifestAsync(androidPath('AndroidManifest.xml'));

function run(script: string, ...args: string[]) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [join(ROOT, script), ...args], {
    cwd: copy,
    encoding: 'utf8',
  });
  expect(status, stderr).toBe(0);
  return stdout;
}

test.beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'evcek-native-'));
  for (const name of SOURCES)
    cpSync(join(ROOT, 'frontend', name), join(copy, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  run('scripts/expo.mjs', 'prebuild', copy, '--no-install', '--template', template);
});

test.afterAll(() => rmSync(copy, { recursive: true }));

test('fault, launch: iOS starts through the scene life cycle', () => {
  expect(iosPlist('Info.plist').UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  expect(iosFile('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(iosFile('AppDelegate.swift')).not.toContain('UIWindow(frame:');
});

test('fault, leak: iOS keeps the databases out of backups and out of the Files app', () => {
  expect(iosFile('AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*documentsDirectory[^}]*"SQLite"[^}]*isExcludedFromBackup = true[^}]*setResourceValues/
  );
  for (const key of ['UIFileSharingEnabled', 'RCTAsyncStorageExcludeFromBackup'])
    expect(iosPlist('Info.plist')).not.toHaveProperty(key);
});

test('fault, leak: Android neither backs up nor transfers any file', async () => {
  expect(getMainApplicationOrThrow(await appManifest()).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
  const nothing = [{ exclude: domains.map(domain => ({ $: { domain, path: '.' } })) }];
  const path = androidPath('res/xml/data_extraction_rules.xml');
  expect(await XML.readXMLAsync({ path })).toEqual({
    'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing },
  });
});

test('fault, store: iOS claims no entitlement and no background mode', () => {
  expect(iosPlist('Evcek.entitlements')).toEqual({});
  expect(iosPlist('Info.plist')).not.toHaveProperty('UIBackgroundModes');
});

test('neither platform allows plain HTTP to the internet', async () => {
  expect(iosPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  const application = getMainApplicationOrThrow(await appManifest());
  expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
});

test("iOS asks for three permissions, each in the app's own words in both languages", () => {
  // The development client's own prompt is taken out of release builds by its plugin.
  const prompts = Object.entries(iosPlist('Info.plist')).filter(([key]) =>
    /(?<!LocalNetwork)UsageDescription$/.test(key)
  );
  expect(Object.fromEntries(prompts)).toEqual({
    NSFaceIDUsageDescription: expect.stringContaining('kilidini'),
    NSMicrophoneUsageDescription: expect.stringContaining('mikrofon'),
    NSSpeechRecognitionUsageDescription: expect.stringContaining('konuşma'),
  });
  const english = iosFile('Supporting/en.lproj/InfoPlist.strings');
  for (const [key] of prompts) expect(english).toContain(key);
});

test("iOS's privacy manifest declares no tracking, and the data types in the docs", () => {
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = iosPlist('PrivacyInfo.xcprivacy');
  const docs = readFileSync(join(ROOT, 'docs/phone.md'), 'utf8');
  const form = docs.split('### App Store')[1].split('###')[0];
  const documented = Array.from(form.matchAll(/^\|[^|]*: ([\w ]+)/gm), ([, type]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type.replaceAll(' ', '')}`,
    NSPrivacyCollectedDataTypeTracking: false,
  }));
  expect(NSPrivacyTracking).toBe(false);
  expect(NSPrivacyCollectedDataTypes).toMatchObject(documented);
});

test('Android holds these permissions, counting those of the linked Expo modules', async () => {
  const linking = ['resolve', '--platform', 'android', '--json'];
  const { modules } = JSON.parse(run('node_modules/.bin/expo-modules-autolinking', ...linking));
  const paths = (modules as { projects?: { sourceDir: string }[] }[])
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all([appManifest(), ...paths.map(readAndroidManifestAsync)]);
  const named = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const held = new Set(named.map(({ $ }) => $['android:name']));
  for (const { $ } of named) if ($['tools:node'] === 'remove') held.delete($['android:name']);

  expect([...held].map(name => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    // expo-screen-capture listens for screenshots as it starts, and would throw without this.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});
