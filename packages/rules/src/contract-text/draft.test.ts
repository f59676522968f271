import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { doubtsIn, draftContract } from '.';
import {
  anyLoads,
  draftOf,
  KNOWN,
  NOTHING_KNOWN,
  screenOf,
  summaryOf,
  summaryOfLoads,
  wrappedLines,
} from './test/screen';

const SEEDED = { seed: 6 };
const anyWidth = fc.integer({ min: 45, max: 60 });
const kindsOf = ({ notices }) => notices.map(({ kind }) => kind);
const TIN = ['Deliver 0/12 SCU of Tin to Levski.', 'Collect Tin from Checkmate.'];

describe('a whole contract', () => {
  it('is read with no doubt at any size, place and wrapping', () => {
    const scale = fc.double({ min: 0.4, max: 3, noNaN: true });
    fc.assert(
      fc.property(anyLoads, anyWidth, scale, fc.nat(2000), (loads, width, scale, shift) => {
        const draft = draftOf({ objectives: wrappedLines(loads, width), scale, shift });
        expect(summaryOf(draft)).toEqual(summaryOfLoads(loads));
        expect(draft.payout.value).toBe(61_250);
        expect(draft.title.value).toBe('Rookie Rank - Small Cargo Haul');
        expect(doubtsIn(draft)).toEqual([]);
      }),
      SEEDED,
    );
  });

  it('keeps its names as read when nothing is cached', () => {
    fc.assert(
      fc.property(anyLoads, anyWidth, (loads, width) => {
        const draft = draftOf({ objectives: wrappedLines(loads, width) }, NOTHING_KNOWN);
        expect(summaryOf(draft)).toEqual(summaryOfLoads(loads));
      }),
      SEEDED,
    );
  });

  it('is read from bare text with lines of the letter in between', () => {
    const letter = ['delivered on time, and collected from', 'Collection is up to you. Thanks'];
    fc.assert(
      fc.property(anyLoads, anyWidth, (loads, width) => {
        const lines = wrappedLines(loads, width).flatMap((line, at) => [line, letter[at % 2]]);
        const draft = draftContract(['PRIMARY OBJECTIVES', ...lines].join(' \r\n'), KNOWN);
        expect(summaryOf(draft)).toEqual(summaryOfLoads(loads));
      }),
      SEEDED,
    );
  });

  it('is read with bullets, slips and lost spaces', () => {
    const draft = draftOf({
      objectives: [
        'ODellverO/48SCUof[llRevenantTreePollentoBeautifulGlen',
        '¤I',
        "Station at Crusader's LS Lagrange point:",
        '© Colloct [1] Revenant Tree Pollen fromHUR-LS5 High Course Station_',
      ],
    });
    expect(summaryOf(draft)).toEqual([
      [48, 'Revenant Tree Pollen', 'Beautiful Glen Station', 'High Course Station'],
    ]);
    expect(doubtsIn(draft)).toEqual([]);
  });

  it('may nest its deliveries under a Collect line', () => {
    const objectives = [TIN[1], 'Deliver 0/5 SCU to Levski.', 'Deliver 0/7 SCU to Lorville.'];
    expect(summaryOf(draftOf({ objectives }))).toEqual([
      [5, 'Tin', 'Levski', 'Checkmate'],
      [7, 'Tin', 'Lorville', 'Checkmate'],
    ]);
  });

  it.each([
    [
      ['Junior Hauler Needed for Direct Small', 'Shipment'],
      'Junior Hauler Needed for Direct Small Shipment',
    ],
    [['Member Rank- SmallCargo Haul', '[50 Rep][BP]*'], 'Member Rank - Small Cargo Haul'],
    [
      ['Rookle Hauler Needed for Large Shlpment | BP |*'],
      'Rookie Hauler Needed for Large Shipment',
    ],
    [[], null],
  ])('has the title of %j', (title, value) => {
    expect(draftOf({ title }).title.value).toBe(value);
  });
});

describe('what is not all there', () => {
  it('is right or highlighted when a sentence is cut anywhere', () => {
    fc.assert(
      fc.property(anyLoads, fc.nat(), fc.nat(), (loads, which, where) => {
        const objectives = wrappedLines(loads, 200);
        const at = which % objectives.length;
        objectives[at] = objectives[at].slice(0, 4 + (where % objectives[at].length));
        const draft = draftOf({ objectives });
        if (doubtsIn(draft).length === 0) expect(summaryOf(draft)).toEqual(summaryOfLoads(loads));
      }),
      { ...SEEDED, numRuns: 500 },
    );
  });

  it('leaves blank what is still typing itself in', () => {
    const draft = draftOf({ objectives: [...TIN, 'Deliver 0/30 SCU of Iro', 'Collect Iron fr'] });
    expect(summaryOf(draft)[1]).toEqual([30, 'Iron', null, null]);
    expect(kindsOf(draft)).toEqual(['cutOff']);
  });

  it('does not give one load the pickups of a lost Deliver line', () => {
    for (const orphan of [TIN[1], 'Collect Iron from Lorville.']) {
      const draft = draftOf({ objectives: [...TIN, orphan] });
      expect(draft.loads.map(({ scu }) => scu.value)).toEqual([12, null]);
      expect(kindsOf(draft)).toEqual(['cutOff']);
    }
  });

  it('names a place that only the letter lists', () => {
    const letter = ['- Freight elevator at Levski', '-Freight elevatorat Port Tressler above'];
    expect(doubtsIn(draftOf({ letter }))).toEqual([expect.stringContaining('list Port Tressler.')]);
  });

  it('warns when the objectives fill their column or touch the edge of the picture', () => {
    expect(kindsOf(draftOf({ objectives: Array(11).fill(TIN).flat() }))).toEqual(['cutOff']);
    const objectives = [TIN[0], { text: TIN[1], atEdge: true }];
    expect(kindsOf(draftOf({ objectives }))).toEqual(['cutOff']);
  });

  it('says when cargo is already delivered', () => {
    const draft = draftOf({ objectives: ['Deliver 26/30 SCU of Tin to Levski.', TIN[1]] });
    expect([draft.loads[0].scu.value, ...kindsOf(draft)]).toEqual([30, 'partlyDelivered']);
  });
});

describe('anything else', () => {
  it('is said to be no hauling contract', () => {
    const bounty = screenOf({ objectives: ['Neutralize the target.'], letter: ['Bring 7 SCU.'] });
    for (const scan of [bounty, [], '', 'Shopping list\nmilk']) {
      const draft = draftContract(scan, KNOWN);
      expect([draft.loads, kindsOf(draft)]).toEqual([[], ['notHauling']]);
    }
  });

  it('never throws, and leaves no blank without a doubt', () => {
    const word = fc.constantFrom('Deliver', 'Collect', '0/', '7', 'SCU', 'of', 'to', 'from', '.');
    const line = fc.array(fc.oneof(word, word, fc.string())).map((words) => words.join(' '));
    fc.assert(
      fc.property(fc.array(line), line, (objectives, reward) => {
        for (const scan of [screenOf({ objectives, reward }), objectives.join('\n')]) {
          const { title, payout, loads } = draftContract(scan, KNOWN);
          const fields = loads.flatMap((one) => [one.scu, one.commodity, one.drop, ...one.pickups]);
          for (const { value, doubt } of [title, payout, ...fields]) {
            expect(value || doubt).toBeTruthy();
          }
        }
      }),
      { ...SEEDED, numRuns: 300 },
    );
  });

  it('is refused when far too long', () => {
    expect(() => draftContract('x\n'.repeat(60_000), KNOWN)).toThrow(/too long/);
    expect(() => draftContract(`${TIN[0]}\n`.repeat(201), KNOWN)).toThrow(/too many/);
  });
});
