import { commodityCalled } from './commodities';
import { isPlaceName } from './places';
import { tidy } from './words';

/** Language packs add coloured tags such as `<EM4>[BP]</EM4>` to titles. */
const PACK_TAGS = /<EM\d>\s*\[[^<]*<\/EM\d>|<\/?EM\d>/g;

const TITLE_SLOT = String.raw`\b(?:Suspect|Apprehension|Beacon|Wanted|(?:Bounty|Warrant)(?: Assignment| Issued| Authorized)?): `;
const OBJECTIVE_SLOT = String.raw`^(?:Neutrali[sz]e|Eliminate|Kill|Apprehend|Rescue|Revive|Treat|Protect|Escort|Transport|Locate|Find|Pick [uU]p|Go [tT]o) `;
/** Bounties and beacons name a player, who need not appear anywhere else in the log. */
const NAMED_TARGET = new RegExp(
  String.raw`(${TITLE_SLOT}|${OBJECTIVE_SLOT})([\w-]+)(?=[.!]?$|'s | [^\w\s]| (?:at|to|from|in|on|near) )`,
);

/** What the same wordings name when it is not a player. */
const COMMON_NOUN =
  /^(?:\d{1,3}|(?:area|beacon|body|box|boxe|cargo|civilian|client|container|convoy|crate|crew|criminal|destination|enemie|enemy|evidence|facility|freight|good|guard|hangar|hauler|hostage|hostile|intruder|location|marker|outlaw|outpost|package|passenger|patient|pilot|pirate|prisoner|ship|shipment|site|station|supplie|survivor|suspect|target|threat|transport|vehicle|vip|waypoint|wreck|wreckage)s?)$/i;

const isOrdinary = (word: string) =>
  COMMON_NOUN.test(word) || isPlaceName(word) || commodityCalled(word) !== null;

/** A handle spelt like this may be an ordinary word too: "Cargo", "Rookie", "DIRECT". */
const PLAIN_WORD = /^(?:[A-Z]?[a-z]+|[A-Z]+)$/;

function standsForPerson(text: string, at: number, word: string): boolean {
  const [before, after] = [text.slice(0, at), text.slice(at + word.length)];
  return /\b(?:for|by|against) $/.test(before) && !/^ [A-Z]/.test(after) && !isOrdinary(word);
}

const untagged = (text: string) => text.replace(PACK_TAGS, '').replace(/\s+/g, ' ').trim();

/** The player whom a contract's title or objective names in its wording's slot, if any. */
export function targetIn(wording: string): string | null {
  const word = NAMED_TARGET.exec(untagged(wording))?.[2];
  return word && !isOrdinary(word) ? word : null;
}

/** Free text from a notice, less `target` and any handle. The game's wording has no underscores. */
export function masked(
  wording: string,
  isHandle: (word: string) => boolean,
  target: string | null = null,
): string {
  const text = untagged(wording);
  return tidy(
    text.replace(/[\w-]+/g, (word, at: number) => {
      if (word === target) return 'the target';
      const isPlayer =
        word.includes('_') ||
        (isHandle(word) && (!PLAIN_WORD.test(word) || standsForPerson(text, at, word)));
      return isPlayer ? 'a player' : word;
    }),
  );
}
