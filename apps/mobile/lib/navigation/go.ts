import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { create } from 'zustand';
import type { ScreenName, ScreenParams } from '@/app/screens';
import { isTab, type TabName } from './destinations';

export const navigator = createNavigationContainerRef<Record<string, object | undefined>>();

/** The screen in front, and the tab beneath it. */
export const useWhereabouts = create<{ screen: ScreenName; tab: TabName }>(() => ({
  screen: 'Trade',
  tab: 'Trade',
}));

type Target<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

/** Shows any screen from anywhere. A tab closes what is over it; other screens open on top. */
export function go<Name extends ScreenName>(...[name, params]: Target<Name>): void {
  const covered = !isTab(navigator.getCurrentRoute()?.name ?? '');
  // Going by way of the stack draws both navigators twice, so it is kept for when it is needed.
  if (isTab(name) && covered) navigator.navigate('Tabs', { screen: name, params }, { pop: true });
  else navigator.navigate(name as string, params);
}

/** Swaps the screen on top for another that is not a tab, so that Back skips the first. */
export function goInstead<Name extends Exclude<ScreenName, TabName>>(
  ...[name, params]: Target<Name>
): void {
  navigator.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigator.canGoBack()) navigator.goBack();
}
