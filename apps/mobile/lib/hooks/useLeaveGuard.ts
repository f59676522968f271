import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { askToDiscard } from '@/lib/feedback/question';
import { useUnloadGuard } from './useUnloadGuard';

/**
 * Asks before a screen with unsaved input is left. The function that it returns leaves without
 * asking, after a save or a Discard, unless the player has already gone elsewhere.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);
  useUnloadGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (allowed.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    allowed.current = true;
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
