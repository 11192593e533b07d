// Reads the settings that the config plugins write into the native projects.

import { execFileSync } from 'node:child_process';

const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
)._internal.modResults;

describe('iOS', () => {
  test('the app adopts the scene life cycle', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test.each([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ])('%s has a text of our own', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Handlens /);
  });

  test.each([
    'NSMicrophoneUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
  ])('%s is absent', (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  test('a backup includes AsyncStorage', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('plain HTTP is limited to the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('the app is entitled to Sign in with Apple', () => {
    expect(ios.entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
  });
});

describe('Android', () => {
  function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();
  }

  test('the manifest requests only the documented permissions', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BILLING',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the manifest removes the permissions that libraries would add', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('the app has a large heap, for printing a notebook', () => {
    expect(android.manifest.manifest.application[0].$['android:largeHeap']).toBe('true');
  });

  test('AsyncStorage can grow to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});
