import { scuOf } from '@companion/rules/ledger';
import { counted, scu } from '@companion/shared/format';
import type { NextVisit, VisitLine } from '@/lib/hauling/useNextVisit';
import type { PromptFact, Report, Task } from './prompt';

const MAX_FACTS = 3;

function goodsOf(lines: readonly VisitLine[]): string {
  const [name, ...others] = new Set(lines.map(({ commodityName }) => commodityName));
  const about = lines.some(({ estimated }) => estimated) ? 'about ' : '';
  return `${about}${scu(scuOf(lines))}${others.length === 0 ? ` ${name}` : ''}`;
}

function actionOf({ unload, load }: NextVisit): string {
  if (unload.length === 0) return `Load ${goodsOf(load)}`;
  if (load.length === 0) return `Unload ${goodsOf(unload)}`;
  return `Unload ${scu(scuOf(unload))}, load ${scu(scuOf(load))}`;
}

function factsOf({ unload, load }: NextVisit): PromptFact[] {
  const factOf = (way: string) => (line: VisitLine) => ({
    label: `${line.commodityName} ${way}`,
    value: line.boxes || scu(line.scu),
  });
  const all = [...unload.map(factOf('off')), ...load.map(factOf('on'))];
  if (all.length <= MAX_FACTS) return all;
  const rest = all.splice(MAX_FACTS - 1);
  return [...all, { label: 'And', value: counted(rest.length, 'more', 'more') }];
}

export function haulTask(visit: NextVisit, report: Report, openDetails: () => void): Task {
  const { placeName, visitsDone, visitCount } = visit;
  return {
    id: visit.key,
    action: actionOf(visit),
    placeId: visit.locationId,
    placeName,
    stage: `Visit ${visitsDone + 1} of ${visitCount}`,
    progress: visitsDone / visitCount,
    snag: null,
    facts: factsOf(visit),
    keys: [
      {
        label: 'Done',
        icon: 'checkmark',
        run: async () => report(`${placeName} done`, await visit.tick()),
      },
      { label: 'Details', icon: 'list-outline', run: openDetails },
    ],
  };
}
