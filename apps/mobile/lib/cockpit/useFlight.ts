import { courseOf, samePlace, type Course } from '@companion/rules/cockpit';
import { usePreference } from '@/lib/db/preferences';
import { useNextVisit } from '@/lib/hauling/useNextVisit';
import { useLastKnownPlace } from '@/lib/map/hooks';
import { useAtlas, useTravelModel } from '@/lib/market/hooks';
import { useCurrentRun } from '@/lib/runs/hooks';
import { chosenTaskPreference } from './preferences';

export type Flight = ReturnType<typeof useFlight>;

/** What the pilot is flying. Of a run and a haul, the one with work where the ship is comes first. */
export function useFlight() {
  const run = useCurrentRun();
  const visit = useNextVisit();
  const hereId = useLastKnownPlace();
  const atlas = useAtlas();
  const travel = useTravelModel();
  const [chosen, choose] = usePreference(chosenTaskPreference);

  const runCourse = run ? courseOf(run) : { stopIds: [], reached: 0 };
  const haulCourse = { stopIds: visit?.stopIds ?? [], reached: 0 };
  const isDue = ({ stopIds, reached }: Course) =>
    !!hereId &&
    !!travel &&
    reached < stopIds.length &&
    samePlace(travel, hereId, stopIds[reached]!);
  const undecided = chosen.hereId === hereId || isDue(runCourse) === isDue(haulCourse);
  const hauling = !!visit && (!run || (undecided ? chosen.haul : isDue(haulCourse)));
  return {
    loaded: run !== undefined && visit !== undefined,
    atlas,
    travel,
    hereId,
    run: (!hauling && run) || null,
    visit: (hauling && visit) || null,
    course: hauling ? haulCourse : runCourse,
    /** The stops of the one that is not on show, which are no wrong turn either. */
    otherStopIds: hauling ? runCourse.stopIds.slice(runCourse.reached) : haulCourse.stopIds,
    swap: run && visit ? () => choose({ haul: !hauling, hereId }) : null,
  };
}
