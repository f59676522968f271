import { expect, it } from 'vitest';
import { lanAddresses } from './addresses';

it('lists local addresses, with real adapters before virtual ones', () => {
  const adapter = (address, more) => [{ address, family: 'IPv4', internal: false, ...more }];
  const adapters = {
    'vEthernet (WSL)': adapter('172.20.0.1'),
    'Ethernet 2': adapter('192.168.56.1'),
    Modem: adapter('203.0.113.9'),
    Loopback: adapter('127.0.0.1', { internal: true }),
    'Wi-Fi': [...adapter('fe80::1', { family: 'IPv6' }), ...adapter('192.168.1.20')],
  };
  expect(lanAddresses('0.0.0.0', adapters)).toEqual(['192.168.1.20', '172.20.0.1', '192.168.56.1']);
});
