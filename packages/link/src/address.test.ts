import { describe, expect, it } from 'vitest';
import { addressText, isLocalHost, pairingLink } from './address';

describe('isLocalHost', () => {
  // prettier-ignore
  it.each([
    '127.0.0.1', '10.0.0.7', '172.16.0.1', '172.31.255.254', '192.168.1.20', '169.254.10.3',
    '::1', 'fd12:3456::1', 'fe80::1', '::ffff:192.168.1.20', 'localhost', 'Gaming-PC.local',
  ])('takes %s', (host) => expect(isLocalHost(host)).toBe(true));

  // prettier-ignore
  it.each([
    '', '203.0.113.9', '172.32.0.1', '100.64.0.1', '0.0.0.0', '255.255.255.255', '224.0.0.1',
    '2001:db8::1', '::ffff:203.0.113.9', 'example.com', 'gaming-pc', 'pc.local.example.com',
    '192.168.1.20.example.com', '10.0.0.1@example.com', 'example.com/.local', '010.0.0.1',
    '10.1', '0x7f.0.0.1', 'fe80::1%x]@example.com', '192.168.1.20 ',
  ])('refuses "%s"', (host) => expect(isLocalHost(host)).toBe(false));
});

it('writes addresses and the pairing link', () => {
  expect(addressText({ host: 'fd12::1', port: 80 })).toBe('[fd12::1]:80');
  expect(pairingLink({ host: '192.168.1.20', port: 47821 }, '004217')).toBe(
    'secondscreen://pair?host=192.168.1.20&port=47821&code=004217',
  );
});
