import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';
import { isTab } from './destinations';
import type { TabName } from './routes';

/** Shows a tab from any screen, closing whatever is over it. */
export function useOpenTab(): (name: TabName) => void {
  const root = useContext(NavigationContainerRefContext);
  const onTab = () => isTab(root?.getCurrentRoute()?.name ?? '');
  return (name) => {
    if (onTab()) return root?.navigate(name);
    root?.dispatch(StackActions.popToTop());
    // Two steps, so that a browser's Back returns to the tab that was beneath.
    if (onTab()) setTimeout(() => root?.navigate(name));
    // A screen that asks before it closes needs the whole move, to make it after a yes.
    else root?.navigate('Tabs', { screen: name }, { pop: true });
  };
}
