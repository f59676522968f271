import { describe, expect, it } from 'vitest';
import { placeFinder, placeMeanings } from '.';
import { draftOf, LOCATIONS, NOTHING_KNOWN } from './test/screen';

const loadOf = (drop, pickup = 'Checkmate', { letter, names } = {}) =>
  draftOf(
    { objectives: [`Deliver 0/3 SCU of Tin to ${drop}.`, `Collect Tin from ${pickup}.`], letter },
    names,
  ).loads[0];

describe('a scanned place', () => {
  it.each([
    ['Everus Harbar abpve Hurston', 'Everus Harbor', 'Everus Harbor', false],
    ['Evorvs Harbar', 'Everus Harbor', 'Everus Harbor', true],
    ['Teasa Spaceport in Lorville', 'Teasa Spaceport', 'Lorville', false],
    [
      'ArcCorp Mining Area 048 on Wala',
      'ArcCorp Mining Area 048',
      'ArcCorp Mining Area 048',
      false,
    ],
    ['ArcCorp Mining Area 061 on Wala', 'ArcCorp Mining Area 061', null, true],
    ['HDPC-Cassillo on Hurston', 'HDPC-Cassillo', null, false],
    ['Lorville Gate Depot', 'Lorville Gate Depot', null, true],
    ['DestinationAddress', null, null, true],
  ])('read as %s is %s', (read, ...expected) => {
    const { value, id, doubt } = loadOf(read).drop;
    expect([value, id, doubt !== null]).toEqual(expected);
  });

  it('is the gateway in the system of the other stops', () => {
    expect(loadOf('Stanton Gateway', 'Checkmate').drop.id).toBe('Stanton Gateway (Pyro)');
    expect(loadOf('Stanton Gateway', 'Levski').drop.id).toBe('Stanton Gateway (Nyx)');
    expect(loadOf('Stanton Gateway', 'Lorville').drop.doubt).toMatch(/Two systems/);
  });

  it('is repaired from the letter, and then doubted', () => {
    const letter = ["- Freight elevator at Beautiful Glen Station at Crusader's LS"];
    expect(loadOf('Beautiful xe at', 'Levski', { letter }).drop).toMatchObject({
      id: 'CRU-L5 Beautiful Glen Station',
      doubt: expect.stringContaining('from the details'),
    });
  });

  it('needs no cache when the letter spells it the same', () => {
    const letter = ['- Freight elevator at Dunboro on Hurston'];
    const { drop } = loadOf('Dunboro on Hurston', 'Levski', { letter, names: NOTHING_KNOWN });
    expect(drop).toEqual({ value: 'Dunboro', id: null, doubt: null, body: 'Hurston' });
  });

  it('is put on the body that the contract names, where the market lacks it', () => {
    const letter = ['- Freight elevator at Newtown Depot on Pyro ll'];
    const { drop, pickups } = loadOf('Oldtown Depot on Hurstan', 'Newtown Depot', { letter });
    expect([drop.body, pickups[0].body]).toEqual(['Hurston', 'Pyro II']);
    expect(loadOf('Levski', 'HDPC-Farnesway').pickups[0].body).toBe('Hurston');
    expect(loadOf('Everus Harbor above Hurston').drop.body).toBeNull();
    expect(loadOf("Newtown at Hurston's L3 Lagrange point").drop.body).toBeNull();
  });
});

it.each([
  [' high course station ', 'HUR-L5 High Course Station'],
  ['HUR-L5 High Course Station', 'HUR-L5 High Course Station'],
  ['HUR-L5', 'HUR-L5 High Course Station'],
  ['cru l5', 'CRU-L5 Beautiful Glen Station'],
  ['HUR-L1', null],
  ['Dudley and Daughters', 'Dudley & Daughters'],
  ['Pyro II', 'Monox'],
  ['Checkmate', 'Checkmate Station'],
  ['Rats Nest', "Rat's Nest"],
  ['Stanton Gateway (Nyx)', 'Stanton Gateway (Nyx)'],
  ['Hurston', 'Hurston'],
  ['Stanton Gateway', null],
  ['Nowhere', null],
  ['', null],
])('the typed place "%s" is %s', (typed, id) => {
  expect(placeFinder(LOCATIONS)(typed)).toBe(id);
});

it('gives both gateways of one name to choose from', () => {
  expect(placeMeanings(LOCATIONS)('stanton gateway')).toEqual([
    'Stanton Gateway (Pyro)',
    'Stanton Gateway (Nyx)',
  ]);
});
