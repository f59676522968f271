import { join } from 'node:path';
import { expect, it } from 'vitest';
import { Devices } from './devices';
import { isOnPublicNetwork } from './public-network';
import { revokeStrayPages } from './sharing';
import { scratchFolder } from './test/scene';

const PAIRED = { Phone: null, Monitor: 'localhost', Tablet: '192.168.1.20', Laptop: 'pc.local' };

function household(shared) {
  const devices = new Devices(join(scratchFolder(), 'config.json'));
  devices.setShareApp(shared);
  for (const [index, [name, servedFrom]] of Object.entries(PAIRED).entries()) {
    devices.add(`0${index}`.repeat(32));
    devices.greet(devices.all[index].id, { name, servedFrom });
  }
  return devices;
}

const adapter = (name, address) => () => ({ [name]: [{ address, family: 'IPv4' }] });
const revoked = (...args) => revokeStrayPages(...args).map((line) => /Forgot (\w+)/.exec(line)[1]);

it.each([
  ['keeps its address', adapter('Wi-Fi', '192.168.1.20'), true, []],
  ['has another address', adapter('Wi-Fi', '192.168.1.21'), false, ['Tablet']],
  ['has no network yet', adapter('vEthernet (WSL)', '172.20.0.1'), false, []],
  ['is reached some other way', adapter('vEthernet (WSL)', '172.20.0.1'), true, ['Tablet']],
])('reviews its pages when the PC %s', (_how, adapters, reached, gone) => {
  const devices = household(true);
  expect(revoked(devices, reached, adapters)).toEqual(gone);
  expect(devices.all).toHaveLength(4 - gone.length);
});

it('revokes the pages on other devices when sharing ends, even one that denies being a page', () => {
  const devices = household(false);
  devices.greet(devices.all[2].id, { name: 'Tablet', servedFrom: null });
  expect(revoked(devices, false, adapter('Wi-Fi', '192.168.1.20'))).toEqual(['Tablet', 'Laptop']);
  devices.reload();
  expect(devices.all.map(({ name }) => name)).toEqual(['Phone', 'Monitor']);
});

it('calls the network Public only if Windows lists that very address', async () => {
  const windows = async () => 'fe80::1%12\r\n192.168.1.20\r\n';
  expect(await isOnPublicNetwork('192.168.1.20', windows)).toBe(true);
  expect(await isOnPublicNetwork('192.168.1.2', windows)).toBe(false);
  expect(await isOnPublicNetwork('192.168.1.20', () => Promise.reject(new Error()))).toBe(false);
});
