import { usePaired } from '@/lib/bridge/status';
import { usePreference } from '@/lib/db/preferences';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { journalBesidePreference } from './preferences';

/** Whether the journal stands beside the tiles. Null where there is no room for it, or no bridge. */
export function useJournalBeside() {
  const { twoPanes } = useFormFactor();
  const paired = usePaired();
  const [open, setOpen] = usePreference(journalBesidePreference);
  return twoPanes && paired ? { open, toggle: () => setOpen(!open) } : null;
}
