import fc from 'fast-check';
import { pairingFormSchema } from './pairingForm';

const CLEAN = { host: '192.168.1.20', port: '4821', code: '012345' };
const read = (fields) => pairingFormSchema.safeParse({ ...CLEAN, ...fields });
const faults = (fields) => read(fields).error.issues.map((each) => `${each.path}: ${each.message}`);

test.each([
  { host: ' 192.168.1.20 ' },
  { host: '192,168,1,20' },
  { host: '192. 168. 1. 20\r\n' },
  { host: '１９２.１６８.１.２０' },
  { host: '192.168.1.20:4821' },
  { host: '192.168.1.20:4821', port: '' },
  { host: '192.168.1.20:4821', port: '47821' },
  { host: 'WS://192.168.1.20:4821/', port: '' },
  { port: ' 4821 ' },
  { code: '012 345' },
  { code: '012-345\n' },
])('%j reads as the clean input does', (fields) => {
  expect(read(fields).data).toEqual({ host: '192.168.1.20', port: 4821, code: '012345' });
});

test.each([
  [{ host: 'Gaming-PC.local', port: '' }, 'gaming-pc.local', 47821],
  [{ host: 'fd00::20' }, 'fd00::20', 4821],
  [{ host: '[fd00::20]:5000', port: '' }, 'fd00::20', 5000],
])('%j is an address', (fields, host, port) => {
  expect(read(fields).data).toMatchObject({ host, port });
});

test.each([
  [{ host: '' }, /^host: Enter the address that/],
  [{ host: '192.168.1' }, /^host: .* such as 192/],
  [{ host: '192.168.1.020' }, /^host: .* such as 192/],
  [{ host: '203.0.113.7' }, /^host: .* not on your local network/],
  [{ host: '192.168.1.20:70000' }, /^host: A port is/],
  [{ host: '192.168.1.20:5000' }, /^port: The address ends in port 5000/],
  [{ host: '1'.repeat(100_000) }, /^host: That is too long/],
  [{ port: '0' }, /^port: A port is/],
  [{ port: '1e3' }, /^port: A port is/],
  [{ code: '12345' }, /^code: Enter the 6 digits/],
  [{ code: '12345x' }, /^code: Enter the 6 digits/],
])('fault %# is named beside its field', (fields, message) => {
  expect(faults(fields)).toEqual([expect.stringMatching(message)]);
});

test('all faults of a form are shown at once', () => {
  expect(faults({ host: '', port: 'x', code: '' })).toHaveLength(3);
});

test('no text makes it throw', () => {
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(text, text, text, (host, port, code) => !read({ host, port, code }).success),
    { seed: 6 },
  );
});
