import type { LoggedContract } from '@companion/shared/journal';
import type { Draft } from '../game';
import { lookup } from '../names/words';
import { field, type Entry, type Shape } from './shape';

/** A contract from an earlier game session is named only by the notice that follows its end. */
const TITLE_WAIT_MS = 100;

interface Ending {
  state: LoggedContract['state'];
  word: string;
}
const COMPLETED: Ending = { state: 'completed', word: 'completed' };
const FAILED: Ending = { state: 'failed', word: 'failed' };
const WITHDRAWN: Ending = { state: 'abandoned', word: 'withdrawn' };
const endingCoded = lookup<Ending>({
  Complete: COMPLETED,
  Fail: FAILED,
  Failed: FAILED,
  Abandon: { state: 'abandoned', word: 'abandoned' },
  Deactivate: WITHDRAWN,
  Withdrawn: WITHDRAWN,
});

/** Bounties and beacons name a player, who need not appear anywhere else in the log. */
const NAMED_TARGET =
  /((?:Bounty|Beacon|Wanted|Warrant|Apprehension|Rescue)[\w ]{0,20}: |^(?:Neutrali[sz]e|Eliminate|Apprehend|Rescue|Revive|Escort|Transport|Locate|Find|Kill) )(?!Target|Cargo)[\w-]+(?=\.?\s*$| \()/;

const wording = ({ game }: Entry, text: string) =>
  game.withoutHandles(text.trim().replace(NAMED_TARGET, '$1the target'));

function missionOf(entry: Entry): string | null {
  const id = field(entry, 'MissionId');
  return id && /[1-9a-f]/i.test(id) ? id : null;
}

const ended = ({ state, word }: Ending, title: string | null): Draft => ({
  kind: 'contract',
  text: title ? `Contract ${word}: ${title}` : `A contract was ${word}`,
  data: { state, title },
});

/** Up to three lines report one ending, in no fixed order. */
function isFirstEnding({ game }: Entry, mission: string): boolean {
  if (game.endedMissions.get(mission)) return false;
  game.endedMissions.set(mission, true);
  return true;
}

const objective = (notice: RegExp, label: string): Shape => ({
  notice,
  read(entry, what) {
    const { game, ts } = entry;
    const mission = missionOf(entry);
    const text = `${label}: ${wording(entry, what)}`;
    const title = (mission && game.missionTitles.get(mission)) || null;
    const isNews = game.isNews(`${mission} ${field(entry, 'ObjectiveId')}`, text, ts);
    return isNews && { kind: 'contract', text, data: { state: 'objective', title } };
  },
});

export const CONTRACT_SHAPES: Shape[] = [
  {
    notice: /^(?:Contract Accepted|Auftrag angenommen):([^]+)/,
    read(entry, name) {
      const { missionTitles, endedMissions } = entry.game;
      const mission = missionOf(entry);
      const title = wording(entry, name);
      if (mission) {
        // Open contracts are announced again after every login.
        if (missionTitles.get(mission) !== undefined && !endedMissions.get(mission)) return false;
        missionTitles.set(mission, title);
        endedMissions.set(mission, false);
      }
      const text = `Contract accepted: ${title}`;
      return { kind: 'contract', text, data: { state: 'accepted', title } };
    },
  },
  objective(/^New Objective:([^]+)/, 'New objective'),
  objective(/^Objective Complete:([^]+)/, 'Objective complete'),
  objective(/^Objective Withdrawn:([^]+)/, 'Objective withdrawn'),
  {
    tag: 'EndMission',
    read(entry) {
      const mission = missionOf(entry);
      const ending = endingCoded(field(entry, 'CompletionType') ?? '');
      const own = entry.game.claim(field(entry, 'Player'), field(entry, 'PlayerId'));
      if (!mission || !ending || !own || !isFirstEnding(entry, mission)) return false;
      const title = entry.game.missionTitles.get(mission);
      if (title) return ended(ending, title);
      entry.hold(mission, TITLE_WAIT_MS, ended(ending, null));
      return false;
    },
  },
  {
    notice: /^Contract (Complete|Failed|Withdrawn):([^]+)/,
    read(entry, code, name) {
      const mission = missionOf(entry);
      if (!mission) return false;
      const draft = ended(endingCoded(code)!, wording(entry, name));
      return !entry.overrule(mission, () => draft) && isFirstEnding(entry, mission) && draft;
    },
  },
];
