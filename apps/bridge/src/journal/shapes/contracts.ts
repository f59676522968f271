import type { LoggedContract } from '@companion/shared/journal';
import type { Draft } from '../game';
import type { Mission } from '../mission';
import { lookup } from '../names/words';
import { contractEvent, missionOf, wordingOf } from './missions';
import { field, NOTICE_WAIT_MS, type Entry, type Shape } from './shape';

/** No more contracts than this end at one counter. */
const COMPLETIONS_KEPT = 12;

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

function ended(mission: Mission, { state, word }: Ending): Draft {
  const name = mission.title ?? mission.codes?.description;
  const nameless = state === 'failed' ? 'A contract failed' : `A contract was ${word}`;
  return contractEvent(mission, name ? `Contract ${word}: ${name}` : nameless, { state });
}

/** Up to three lines report one ending, in no fixed order. */
function isFirstEnding({ game, ts, release }: Entry, mission: Mission, ending: Ending): boolean {
  if (mission.stage === 'ended') return false;
  mission.stage = 'ended';
  release((held) => held.kind === 'contract' && !!held.data.stop);
  if (ending === COMPLETED) {
    game.completions = [...game.completions, { mission, ts }].slice(-COMPLETIONS_KEPT);
  }
  return true;
}

const objective = (notice: RegExp, label: string): Shape => ({
  notice,
  read(entry, what) {
    const { game, ts } = entry;
    const mission = missionOf(entry);
    const text = `${label}: ${wordingOf(entry, mission, what)}`;
    const isNews = game.isNews(`${mission?.key} ${field(entry, 'ObjectiveId')}`, text, ts);
    return isNews && contractEvent(mission, text, { state: 'objective' });
  },
});

export const CONTRACT_SHAPES: Shape[] = [
  {
    notice: /^(?:Contract Accepted|Auftrag angenommen):([^]+)/,
    read(entry, name) {
      const mission = missionOf(entry);
      // Open contracts are announced again after every login.
      if (mission?.stage === 'open') return false;
      const title = wordingOf(entry, mission, name);
      if (mission) [mission.title, mission.stage] = [title, 'open'];
      const data = { state: 'accepted', title, haul: mission?.haul } as const;
      return contractEvent(mission, `Contract accepted: ${title}`, data);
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
      if (!mission || !ending || !own || !isFirstEnding(entry, mission, ending)) return false;
      if (mission.title) return ended(mission, ending);
      // A contract from an earlier game session is named only by the notice that follows its end.
      entry.hold(mission.key, NOTICE_WAIT_MS, ended(mission, ending));
      return false;
    },
  },
  {
    notice: /^Contract (Complete|Failed|Withdrawn):([^]+)/,
    read(entry, code, name) {
      const mission = missionOf(entry);
      if (!mission) return false;
      mission.title = wordingOf(entry, mission, name);
      const ending = endingCoded(code)!;
      const draft = ended(mission, ending);
      if (entry.overrule(mission.key, () => draft)) return false;
      return isFirstEnding(entry, mission, ending) && draft;
    },
  },
];
