import {
  bindingChanges,
  changeKey,
  type BindingChange,
  type Tile,
} from '@companion/rules/controls';
import type { Binding, BindingsReport } from '@companion/shared/controls';
import { z } from 'zod';
import { useLinkState } from '@/lib/bridge/status';
import { definePreference, setPreference, usePreference } from '@/lib/db/preferences';
import { useTileChanges } from './tiles';

const NONE: Binding[] = [];

const declinedPreference = definePreference('declinedBindings', z.array(z.string()), []);

/** What the bridge found in the game's actionmaps.xml, or null while it is not connected. */
export const useBindingsReport = (): BindingsReport | null =>
  useLinkState((link) => (link.status === 'connected' ? link.bindings : null));

export function useBindings(): readonly Binding[] {
  const report = useBindingsReport();
  return report?.status === 'read' ? report.bindings : NONE;
}

/** Where the tiles differ from the game, and whether any of that is news to the player. */
export function useBindingChanges(tiles: readonly Tile[]) {
  const report = useBindingsReport();
  const [declined] = usePreference(declinedPreference);
  const changes = report?.status === 'read' ? bindingChanges(tiles, report.bindings) : [];
  const isDeclined = (change: BindingChange) => declined.includes(changeKey(change));
  return { changes, isDeclined, news: !changes.every(isDeclined) };
}

/** Applies the accepted changes. The declined ones are not offered again on Controls. */
export function useSettleChanges() {
  const { edit } = useTileChanges();
  return async (accepted: readonly BindingChange[], declined: readonly BindingChange[]) => {
    const edits = accepted.map(({ after }) => {
      const { id, keys, mode, pressMs, doubleTap } = after;
      return { id, keys, mode, pressMs, doubleTap };
    });
    return (await edit(edits)) && setPreference(declinedPreference, declined.map(changeKey));
  };
}

export const offerAllChangesAgain = (): Promise<boolean> => setPreference(declinedPreference, []);
