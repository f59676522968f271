import { mishapSince } from '@companion/rules/cockpit';
import { scuOf, sum } from '@companion/rules/ledger';
import { figure, scu } from '@companion/shared/format';
import { useShallow } from 'zustand/react/shallow';
import { useCargo } from '@/lib/cargo/hooks';
import { useWriteOff } from '@/lib/cargo/mutations';
import { usePreference } from '@/lib/db/preferences';
import { useShip } from '@/lib/fleet/hooks';
import { useJournal } from '@/lib/journal/feed';
import { cargoLabel } from '@/lib/ledger/wording';
import { survivedPreference } from './preferences';
import type { Prompt, Report } from './prompt';

/** After a death or a lost ship. It always asks, since cargo can often be recovered. */
export function useMishapPrompt(shipId: string | null, report: Report): Prompt | null {
  const ship = useShip(shipId);
  const writeOff = useWriteOff();
  const [survived, setSurvived] = usePreference(survivedPreference);
  const aboard = useCargo()?.filter((line) => line.shipId === ship?.id) ?? [];
  const lastDealAt = Math.max(0, ...aboard.map(({ updatedAt }) => updatedAt));
  const mishap = useJournal(
    useShallow(({ events, clockSkew }) =>
      mishapSince(events, Math.max(survived, lastDealAt - clockSkew), ship?.hull.name ?? null),
    ),
  );
  if (!mishap || !ship || !aboard[0]) return null;

  const cargo = aboard.length === 1 ? cargoLabel(aboard[0]) : `${scu(scuOf(aboard))} of cargo`;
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
        run: async () => report(`Wrote off ${cargo}`, await writeOff(ship.id)),
      },
      { label: 'Keep it', icon: 'close', run: () => setSurvived(mishap.ts) },
    ],
  };
}
