import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const LINKED_ENTRIES = ['assets', 'node_modules', 'plugins', 'src'];
const COPIED_ENTRIES = ['app.config.ts', 'index.ts', 'package.json'];
const ENVIRONMENT = {
  ...process.env,
  // Expo keeps an inherited value, and Jest sets one.
  NODE_ENV: undefined,
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_API_KEY: 'test-maps-key',
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

let projectDirectory;

function runExpo(args, environment = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...ENVIRONMENT, ...environment },
    stdio: 'pipe',
  });
}

function readProjectFile(file) {
  return fs.readFileSync(path.join(projectDirectory, file), 'utf8');
}

// Generates the native projects outside the repository. This needs no phone SDK.
beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'sidestand-prebuild-'));
  const getPaths = (entry) =>
    [REPOSITORY_DIRECTORY, projectDirectory].map((directory) => path.join(directory, entry));
  LINKED_ENTRIES.forEach((entry) => fs.symlinkSync(...getPaths(entry)));
  COPIED_ENTRIES.forEach((entry) => fs.copyFileSync(...getPaths(entry)));
  runExpo(['prebuild', '--no-install']);
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('Android manifest', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  function listPermissions({ isRemoved }) {
    return [...readManifest().matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"[^>]*>/g)]
      .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name)
      .sort();
  }

  it('replaces the type of the foreground service with specialUse', () => {
    const [service] = /<service[^>]*app\.notifee\.core\.ForegroundService.*?<\/service>/s.exec(
      readManifest(),
    );
    expect(service).toContain('android:foregroundServiceType="specialUse"');
    expect(service).toContain('tools:replace="android:foregroundServiceType"');
    expect(service).toContain('android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
  });

  it('replaces the headless loader with a class that the project contains', () => {
    const [, className] =
      /AppLoader#react-native-headless" android:value="([\w.]+)" tools:replace/.exec(
        readManifest(),
      );
    const source = readProjectFile(
      `android/app/src/main/java/${className.replaceAll('.', '/')}.java`,
    );
    expect(source).toContain('implements HeadlessAppLoader');
  });

  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  it.each(['RECORD_AUDIO', 'SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW', 'USE_BIOMETRIC'])(
    'removes %s from the merged manifest',
    (permission) => {
      expect(listPermissions({ isRemoved: true })).toContain(permission);
    },
  );

  it('keeps the cache out of backups and transfers', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain('"@xml/secure_store_data_extraction_rules"');
  });

  it('holds the Google Maps key', () => {
    expect(readManifest()).toMatch(/geo\.API_KEY" android:value="test-maps-key"/);
  });
});

describe('Android project', () => {
  it('has the notification icon', () => {
    const directory = path.join(projectDirectory, 'android/app/src/main/res/drawable-xxxhdpi');
    expect(fs.readdirSync(directory)).toContain('notification_icon.png');
  });

  it('names the Maven repository of Notifee', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('@notifee/react-native/android');
  });
});

describe('iOS project', () => {
  const readInfoPlist = () => readProjectFile('ios/Sidestand/Info.plist');

  it('explains the camera, location and photo permissions, and has no other', () => {
    const matches = readInfoPlist().matchAll(/<key>(\w+)UsageDescription<\/key>\s*<string>(.*)</g);
    expect(Object.fromEntries([...matches].map(([, key, text]) => [key, text]))).toEqual({
      NSCamera: expect.stringContaining('your bike'),
      NSLocationWhenInUse: expect.stringContaining('your bike'),
      NSPhotoLibrary: expect.stringContaining('your bike'),
    });
  });

  it('allows the background task and no background location', () => {
    const [, modes] = /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(readInfoPlist());
    expect(modes).toContain('processing');
    expect(modes).not.toContain('location');
  });

  it('keeps the cache out of backups', () => {
    expect(readInfoPlist()).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  it('is entitled to time-sensitive notifications', () => {
    expect(readProjectFile('ios/Sidestand/Sidestand.entitlements')).toMatch(
      /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
    );
  });
});

it('refuses a release bundle with a plain HTTP address', () => {
  // Gradle and Xcode run this command for a release.
  const args = ['export:embed', '--platform=android', '--dev=false', '--bundle-output=app.js'];
  expect(() => runExpo(args, { API_URL: 'http://api.example.com' })).toThrow(
    'API_URL must start with https:// in this build',
  );
});

it('refuses an Android project without a Google Maps key', () => {
  expect(() => runExpo(['config', '--type', 'introspect'], { GOOGLE_MAPS_API_KEY: '' })).toThrow(
    'GOOGLE_MAPS_API_KEY is not set',
  );
});
