import { useEffect } from 'react';
import { holdUnload } from '@/lib/storage/holdUnload';

/** Asks before a reload or a closed tab takes unsaved input with it. */
export function useUnloadGuard(unsaved: boolean): void {
  useEffect(() => (unsaved ? holdUnload() : undefined), [unsaved]);
}
