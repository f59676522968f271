import type { ComponentType } from 'react';
import type { ScreenProps, StackParams, TabName } from '@/lib/navigation/routes';
import { FleetScreen } from './fleet/FleetScreen';
import { later } from './later';
import { MoreScreen } from './more/MoreScreen';
import { TradeScreen } from './trade/TradeScreen';

export type StackedName = Exclude<keyof StackParams, 'Tabs'>;

/**
 * `path` is the URL on web and the deep link after `secondscreen://`, which opens the screen over
 * its `tab`. `load` is a function so that a screen's module is evaluated when it is first shown.
 */
const screen = <Props>(
  path: string,
  title: string,
  tab: TabName,
  load: () => ComponentType<Props>,
) => ({ path, title, tab, load });

type Screens = Record<TabName, ReturnType<typeof screen<object>>> & {
  [Name in StackedName]: ReturnType<typeof screen<ScreenProps<Name>>>;
};

export const SCREENS: Screens = {
  Trade: screen('trade', 'Trade', 'Trade', () => TradeScreen),
  Runs: screen('runs', 'Runs', 'Trade', later('RunsScreen')),
  RunDetail: screen('runs/:runId', 'Run', 'Trade', later('RunScreen')),
  Chain: screen('runs/:runId/chain/:legId', 'Chain', 'Trade', later('ChainScreen')),
  CargoNotes: screen('cargo', 'Cargo Notes', 'Trade', later('CargoNotesScreen')),
  Commodity: screen('commodities/:commodityId', 'Commodity', 'Trade', later('CommodityScreen')),
  Sightings: screen('sightings', 'Sightings', 'Trade', later('SightingsScreen')),
  Fleet: screen('fleet', 'Fleet', 'Fleet', () => FleetScreen),
  Ship: screen('fleet/:shipId', 'Ship', 'Fleet', later('ShipScreen')),
  Hauling: screen('hauling', 'Hauling', 'Hauling', later('HaulingScreen')),
  HaulRoute: screen('hauling/route', 'Haul route', 'Hauling', later('HaulRouteScreen')),
  HaulingScan: screen('hauling/scan', 'Scan a contract', 'Hauling', later('ScanScreen')),
  ScanReview: screen('hauling/review', 'Scan review', 'Hauling', later('ScanReviewScreen')),
  Nav: screen('nav', 'Nav', 'Nav', later('NavScreen')),
  Terminal: screen('terminals/:terminalId', 'Terminal', 'Nav', later('TerminalScreen')),
  More: screen('more', 'More', 'More', () => MoreScreen),
  Controls: screen('controls', 'Controls', 'Controls', later('ControlsScreen')),
  LayoutEditor: screen('layout', 'Layout editor', 'Controls', later('LayoutScreen')),
  BridgePairing: screen('pair', 'Bridge pairing', 'Controls', later('PairingScreen')),
  Journal: screen('journal', 'Journal', 'Journal', later('JournalScreen')),
  Missions: screen('missions', 'Missions', 'Missions', later('MissionsScreen')),
  Contract: screen('contracts/:contractId', 'Contract', 'Missions', later('ContractScreen')),
  EditContract: screen(
    'contracts/:contractId/edit',
    'Edit contract',
    'Missions',
    later('EditContractScreen'),
  ),
  Mining: screen('mining', 'Mining', 'Mining', later('MiningScreen')),
  Shop: screen('shop', 'Shop', 'Shop', later('ShopScreen')),
  ShopItem: screen('shop/:itemId', 'Where to buy', 'Shop', later('ShopItemScreen')),
  Profile: screen('profile', 'Profile', 'Profile', later('ProfileScreen')),
};
