import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { projectRoot } from '@companion/testing/needs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { version } from '../../package.json';

// Inside the checkout, to find its packages, but not over a builder's own native projects.
mkdirSync(join(projectRoot, '.cache'), { recursive: true });
const cwd = mkdtempSync(join(projectRoot, '.cache', 'native-'));
const generated = (path) => readFileSync(join(cwd, path), 'utf8');
const [major, minor, patch] = version.split('.').map(Number);
const build = major * 10_000 + minor * 100 + patch;

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(projectRoot, 'apps/mobile', name), join(cwd, name), { recursive: true });
  }
  const expo = join(projectRoot, 'node_modules/expo/bin/cli');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' };
  execFileSync(process.execPath, [expo, 'prebuild', '--no-install'], { cwd, env, stdio: 'pipe' });
}, 240_000);
afterAll(() => rmSync(cwd, { recursive: true, force: true }));

it('gives Android a version above the first release’s, and the builder’s key if there is one', () => {
  const gradle = generated('android/app/build.gradle');
  expect(build).toBeGreaterThan(1);
  expect(gradle).toContain(`versionCode ${build}\n        versionName "${version}"`);
  expect(gradle).toMatch(
    /signingConfigs\.debug[^]*hasProperty\('secondScreenKeystore'\)[^]*signingConfigs\.release/,
  );
  expect(generated('android/gradle.properties').match(/^org.gradle.jvmargs.*/gm)).toEqual([
    expect.stringContaining('MaxMetaspaceSize=1024m'),
  ]);
});

// Expo makes no iOS project on Windows.
it.skipIf(process.platform === 'win32')('starts iOS from a scene, as Xcode 27 requires', () => {
  const plist = generated('ios/SecondScreen/Info.plist');
  expect(plist).toContain('<string>EXExpoAppSceneDelegate</string>');
  expect(plist).toMatch(new RegExp(`CFBundleVersion</key>\\s*<string>${build}<`));
  expect(generated('ios/SecondScreen/AppDelegate.swift')).not.toContain('UIWindow(frame:');
});
