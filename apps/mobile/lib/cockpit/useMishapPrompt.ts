import { mishapSince } from '@companion/rules/cockpit';
import { scuOf, sum } from '@companion/rules/ledger';
import type { OwnedShip } from '@companion/shared/fleet';
import { figure, scu } from '@companion/shared/format';
import { useShallow } from 'zustand/react/shallow';
import { useCargo } from '@/lib/cargo/hooks';
import { useCargoChanges } from '@/lib/cargo/mutations';
import { usePreference } from '@/lib/db/preferences';
import { useShip } from '@/lib/fleet/hooks';
import { useJournal } from '@/lib/journal/feed';
import { cargoLabel } from '@/lib/ledger/wording';
import { survivedPreference } from './preferences';
import type { Prompt, Report } from './prompt';

/**
 * After a death or a lost ship, about the active ship's cargo and then the run's. It always asks,
 * since cargo can often be recovered.
 */
export function useMishapPrompt(runShipId: string | null, report: Report): Prompt | null {
  const ships = [useShip(null), useShip(runShipId)].flatMap((ship) => ship ?? []);
  const lines = useCargo() ?? [];
  const { writeOffHold } = useCargoChanges();
  const [survived, setSurvived] = usePreference(survivedPreference);
  const aboardOf = ({ id }: OwnedShip) => lines.filter(({ shipId }) => shipId === id);
  const mishap = useJournal(
    useShallow(({ events, clockSkew }) => {
      for (const ship of ships) {
        const dealsAt = aboardOf(ship).map(({ updatedAt }) => updatedAt - clockSkew);
        const since = Math.max(survived, ...dealsAt);
        const found = dealsAt.length > 0 && mishapSince(events, since, ship.hull.name);
        if (found) return { ...found, ship };
      }
      return null;
    }),
  );
  if (!mishap) return null;

  const { ship } = mishap;
  const aboard = aboardOf(ship);
  const cargo = aboard.length === 1 ? cargoLabel(aboard[0]!) : `${scu(scuOf(aboard))} of cargo`;
  const cost = sum(aboard, (line) => line.cost ?? 0);
  return {
    id: 'mishap',
    tone: 'bad',
    icon: 'skull',
    remark: { text: ship.name, icon: 'rocket-outline', tone: 'neutral' },
    title: mishap.of === 'ship' ? 'Your ship was lost.' : 'You died.',
    detail: `Write off ${cargo}?`,
    facts: cost > 0 ? [{ label: 'It cost', value: figure(cost) }] : [],
    keys: [
      {
        label: 'Write off',
        icon: 'trash-outline',
        run: async () => report(`Wrote off ${cargo}`, await writeOffHold(ship.id)),
      },
      { label: 'Keep it', icon: 'close', run: () => setSurvived(mishap.ts) },
    ],
  };
}
