import { execFileSync } from 'node:child_process';

// What Expo would write into the native projects, with every config plugin applied.
const { ios, android, updates, orientation, _internal } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: __dirname, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  ),
);
const { infoPlist } = _internal.modResults.ios;
const { manifest } = _internal.modResults.android.manifest;
const application = manifest.application[0];

test('Android asks for the camera, the network and vibration, and nothing else', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android makes no cloud backup, and allows ws:// in release builds', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'true',
  });
});

test('iOS asks for the camera and the local network, and nothing else', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsLocalNetworking: true });
});

test('it runs on tablets, in both orientations, with no over-the-air updates', () => {
  expect([ios.supportsTablet, orientation, updates.enabled]).toEqual([true, 'default', false]);
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
    ]),
  );
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(android.package).toBe(ios.bundleIdentifier);
});

test('Android builds the camera without ML Kit', () => {
  expect(_internal.modResults.android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
  );
  expect(require('./package.json').expo.autolinking.android.buildFromSource).toEqual([
    'expo-camera',
  ]);
});
