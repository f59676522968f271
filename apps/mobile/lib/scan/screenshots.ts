import { bridgeLacks } from '@companion/link/features';
import type { RemoteFile } from '@companion/link/file-messages';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { bridgeClient } from '@/lib/bridge/client';
import { useLinkState } from '@/lib/bridge/status';
import {
  definePreference,
  preferenceValue,
  setPreference,
  usePreference,
} from '@/lib/db/preferences';
import type { PictureSource } from './picker';

const POLL_MS = 3000;
/** More than a bridge lists at once. */
const REMEMBERED = 300;

const dealtWith = definePreference('scan.screenshots', z.array(z.string()), [], 'records');

/** A screenshot is offered until its contract is confirmed or discarded, or it proves to be none. */
export function setDealtWith(source: PictureSource, dealt: boolean): void {
  if (source.from !== 'pc') return;
  const { id } = source.file;
  const others = preferenceValue(dealtWith).filter((other) => other !== id);
  void setPreference(dealtWith, dealt ? [...others, id].slice(-REMEMBERED) : others);
}

/** This game session's screenshots that are still to be read, oldest first. None without a bridge. */
export function useNewScreenshots(): RemoteFile[] {
  const focused = useIsFocused();
  const offered = useLinkState(
    (state) => state.status === 'connected' && !bridgeLacks(state, 'screenshots'),
  );
  const [done] = usePreference(dealtWith);
  const { data } = useQuery({
    queryKey: ['screenshots'],
    queryFn: () => bridgeClient.screenshots.list(),
    enabled: offered && focused,
    refetchInterval: POLL_MS,
    staleTime: 0,
    networkMode: 'always',
    retry: false,
  });
  return offered && data ? data.files.filter(({ id }) => !done.includes(id)) : [];
}
