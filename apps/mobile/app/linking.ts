import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { isTab, namesOf } from '@/lib/navigation/destinations';
import type { StackParams } from '@/lib/navigation/routes';
import { SCREENS, type StackedName } from './screens';

const names = namesOf(SCREENS);
export const TAB_SCREENS = names.filter(isTab);
export const STACKED_SCREENS = names.filter((name): name is StackedName => !isTab(name));

const pathsOf = (screens: typeof names) =>
  Object.fromEntries(screens.map((name) => [name, SCREENS[name].path]));

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), 'secondscreen://'],
  config: {
    // A link straight to a stacked screen still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_SCREENS) }, ...pathsOf(STACKED_SCREENS) },
  },
};
