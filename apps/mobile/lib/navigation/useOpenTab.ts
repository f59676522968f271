import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { isTab } from './destinations';
import type { TabName } from './routes';

/** Shows a tab from any screen, closing whatever is over it. */
export function useOpenTab(): (name: TabName) => void {
  const root = use(NavigationContainerRefContext);
  return useCallback(
    (name) => {
      // Going by way of the stack draws both navigators twice, so it is kept for when it is needed.
      if (isTab(root?.getCurrentRoute()?.name ?? '')) root?.navigate(name);
      else root?.navigate('Tabs', { screen: name }, { pop: true });
    },
    [root],
  );
}
