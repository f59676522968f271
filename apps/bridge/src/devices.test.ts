import { readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { forgetDevices, listDevices } from './device-commands';
import { Devices } from './devices';
import { scratchFolder } from './test/scene';

const FORMAT_1 = readFileSync(new URL('test/config-format-1.json', import.meta.url), 'utf8');
const FORMAT_2 = readFileSync(new URL('test/config-format-2.json', import.meta.url), 'utf8');
const SECRET = 'ab'.repeat(32);

function configOf(text) {
  const path = join(scratchFolder(), 'config.json');
  writeFileSync(path, text);
  return path;
}

describe('the config file', () => {
  it.each([
    ['as released', FORMAT_1],
    ['as Notepad saves it', `\ufeff${FORMAT_1.replaceAll('\n', '\r\n')}`],
  ])('opens in format 1 %s', (_how, text) => {
    expect(new Devices(configOf(text)).all).toMatchObject([
      { id: 'd689b825e964bc23', name: 'Cockpit tablet', pairedAt: 1799236800000 },
      { name: 'Phone' },
    ]);
  });

  it('keeps every pairing of format 1 when it is written as format 2', () => {
    const path = configOf(FORMAT_1);
    const before = new Devices(path);
    const paired = before.all;
    expect([before.shareApp, readFileSync(path, 'utf8')]).toEqual([null, FORMAT_1]);
    before.setShareApp(true);
    expect(new Devices(path)).toMatchObject({ shareApp: true, all: paired });
    before.greet(paired[0].id, { name: 'Cockpit tablet', servedFrom: '192.168.1.20' });
    expect(readFileSync(path, 'utf8')).toBe(FORMAT_2);
  });

  it.each([
    ['empty', '', 'is damaged'],
    ['cut short', FORMAT_1.slice(0, 90), 'is damaged'],
    ['missing a secret', FORMAT_1.replace('"secret"', '"other"'), 'is damaged'],
    ['newer', '{"format": 3, "phones": []}', 'from a newer bridge'],
  ])('is never overwritten when %s', (_how, text, message) => {
    const path = configOf(FORMAT_1);
    const running = new Devices(path);
    writeFileSync(path, text);
    expect(() => new Devices(path)).toThrow(message);
    expect(() => running.add(SECRET)).toThrow(message);
    expect([readFileSync(path, 'utf8'), running.all.length]).toEqual([text, 2]);
  });

  it('is made private, with its folder', () => {
    const path = join(scratchFolder(), 'new', 'config.json');
    new Devices(path).add(SECRET);
    expect(readdirSync(dirname(path))).toEqual(['config.json']);
    if (process.platform !== 'win32') expect(statSync(path).mode & 0o777).toBe(0o600);
  });

  it('does not bring back a device that another process forgot', () => {
    const path = configOf(FORMAT_1);
    const running = new Devices(path);
    forgetDevices(new Devices(path), 'all');
    running.add(SECRET);
    expect(new Devices(path).all).toMatchObject([{ secret: SECRET }]);
  });
});

describe('forgetting', () => {
  it.each(['1', ' cockpit TABLET '])('finds a device by "%s"', (typed) => {
    const devices = new Devices(configOf(FORMAT_1));
    expect(forgetDevices(devices, typed)).toBe('Forgot Cockpit tablet.');
    expect(listDevices(devices)).toMatch(/^1\. Phone, paired 2027-01-0\d$/);
  });

  it('forgets nothing when the choice is unclear', () => {
    const devices = new Devices(configOf(FORMAT_1.replace('Cockpit tablet', 'Phone')));
    expect(() => forgetDevices(devices, 'phone')).toThrow('Several devices match');
    expect(() => forgetDevices(devices, '3')).toThrow('No device matches');
    expect(devices.all).toHaveLength(2);
  });
});
