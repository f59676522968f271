import type { IconName } from '@/lib/theme/parts';
import type { TabName } from './routes';

interface Destination {
  label: string;
  icon: IconName;
  about?: string;
}

export const MAIN_TABS = {
  Trade: { label: 'Trade', icon: 'trending-up-outline' },
  Fleet: { label: 'Fleet', icon: 'rocket-outline' },
  Hauling: { label: 'Hauling', icon: 'cube-outline' },
  Nav: { label: 'Nav', icon: 'planet-outline' },
  More: { label: 'More', icon: 'ellipsis-horizontal-circle-outline' },
} as const satisfies Record<string, Destination>;

/** What More holds. These are tabs too, without a button of their own, so each keeps its state. */
export const MORE_TABS = {
  Controls: { label: 'Controls', icon: 'game-controller-outline', about: 'Press flight keys' },
  Journal: { label: 'Journal', icon: 'pulse-outline', about: 'Your game as it happens' },
  Missions: { label: 'Missions', icon: 'clipboard-outline', about: 'Contracts, payouts and runs' },
  Mining: { label: 'Mining', icon: 'diamond-outline', about: 'Rock values and loadouts' },
  Shop: { label: 'Shop', icon: 'storefront-outline', about: 'Where parts and ships are sold' },
  Profile: { label: 'Profile', icon: 'settings-outline', about: 'Key, bridge, settings, backup' },
} as const satisfies Record<string, Destination>;

export const TABS: Record<TabName, Destination> = { ...MAIN_TABS, ...MORE_TABS };

export const namesOf = <Name extends string>(tabs: Record<Name, unknown>) =>
  Object.keys(tabs) as Name[];

export const isTab = (name: string): name is TabName => name in TABS;
