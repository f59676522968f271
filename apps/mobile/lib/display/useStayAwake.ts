import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { stayAwake } from './stayAwake';

/** Keeps the display on while the calling screen is in front, unless `wanted` is false. */
export function useStayAwake(wanted = true): void {
  const tag = useId();
  useFocusEffect(useCallback(() => (wanted ? stayAwake(tag) : undefined), [tag, wanted]));
}
