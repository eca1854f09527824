import { execFileSync } from 'node:child_process';

import { expect, test } from 'vitest';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: 'apps/mobile',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, android } = JSON.parse(output.toString())['_internal'].modResults;
const { manifest } = android.manifest;

test('both builds include SQLCipher', () => {
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.sqlite.useSQLCipher',
    value: 'true',
  });
});

test('iOS can record and process in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'processing']));
});

test('iOS uses the scene life cycle, without which a build from Xcode 27 crashes at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('iOS maps audio/ogg to a type, because its picker filters by type', () => {
  expect(ios.infoPlist.UTImportedTypeDeclarations).toMatchObject([
    { UTTypeTagSpecification: { 'public.mime-type': ['audio/ogg'] } },
  ]);
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test('iOS declares only the permissions that the app uses', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(['microphone', 'mediaPlayback'])('Android has a %s foreground service', (type) => {
  const serviceTypes = manifest.application[0].service.map(
    (service) => service.$['android:foregroundServiceType'],
  );

  expect(serviceTypes).toContain(type);
});

test('Android declares only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});
