import type { ComponentType } from 'react';
import type { ScreenProps, StackParams, TabName } from '@/lib/navigation/routes';
import { FleetScreen } from './fleet/FleetScreen';
import { ShipScreen } from './fleet/ShipScreen';
import { HaulRouteScreen } from './hauling/HaulRouteScreen';
import { HaulingScreen } from './hauling/HaulingScreen';
import { EditContractScreen, ScanReviewScreen } from './hauling/ReviewScreens';
import { ScanScreen } from './hauling/scan/ScanScreen';
import { MoreScreen } from './more/MoreScreen';
import { ProfileScreen } from './more/ProfileScreen';
import { ControlsScreen } from './more/controls/ControlsScreen';
import { LayoutScreen } from './more/controls/LayoutScreen';
import { PairingScreen } from './more/controls/PairingScreen';
import { JournalScreen } from './more/journal/JournalScreen';
import { MiningScreen } from './more/mining/MiningScreen';
import { ContractScreen } from './more/missions/ContractScreen';
import { MissionsScreen } from './more/missions/MissionsScreen';
import { ShopItemScreen } from './more/shop/ShopItemScreen';
import { ShopScreen } from './more/shop/ShopScreen';
import { NavScreen } from './nav/NavScreen';
import { TerminalScreen } from './nav/TerminalScreen';
import { CargoNotesScreen } from './trade/CargoNotesScreen';
import { ChainScreen } from './trade/ChainScreen';
import { CommodityScreen } from './trade/CommodityScreen';
import { RunScreen } from './trade/RunScreen';
import { RunsScreen } from './trade/RunsScreen';
import { SightingsScreen } from './trade/SightingsScreen';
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
  Runs: screen('runs', 'Runs', 'Trade', () => RunsScreen),
  RunDetail: screen('runs/:runId', 'Run', 'Trade', () => RunScreen),
  Chain: screen('runs/:runId/chain/:legId', 'Chain', 'Trade', () => ChainScreen),
  CargoNotes: screen('cargo', 'Cargo Notes', 'Trade', () => CargoNotesScreen),
  Commodity: screen('commodities/:commodityId', 'Commodity', 'Trade', () => CommodityScreen),
  Sightings: screen('sightings', 'Sightings', 'Trade', () => SightingsScreen),
  Fleet: screen('fleet', 'Fleet', 'Fleet', () => FleetScreen),
  Ship: screen('fleet/:shipId', 'Ship', 'Fleet', () => ShipScreen),
  Hauling: screen('hauling', 'Hauling', 'Hauling', () => HaulingScreen),
  HaulRoute: screen('hauling/route', 'Haul route', 'Hauling', () => HaulRouteScreen),
  HaulingScan: screen('hauling/scan', 'Scan a contract', 'Hauling', () => ScanScreen),
  ScanReview: screen('hauling/review', 'Scan review', 'Hauling', () => ScanReviewScreen),
  Nav: screen('nav', 'Nav', 'Nav', () => NavScreen),
  Terminal: screen('terminals/:terminalId', 'Terminal', 'Nav', () => TerminalScreen),
  More: screen('more', 'More', 'More', () => MoreScreen),
  Controls: screen('controls', 'Controls', 'Controls', () => ControlsScreen),
  LayoutEditor: screen('layout', 'Layout editor', 'Controls', () => LayoutScreen),
  BridgePairing: screen('pair', 'Bridge pairing', 'Controls', () => PairingScreen),
  Journal: screen('journal', 'Journal', 'Journal', () => JournalScreen),
  Missions: screen('missions', 'Missions', 'Missions', () => MissionsScreen),
  Contract: screen('contracts/:contractId', 'Contract', 'Missions', () => ContractScreen),
  EditContract: screen(
    'contracts/:contractId/edit',
    'Edit contract',
    'Missions',
    () => EditContractScreen,
  ),
  Mining: screen('mining', 'Mining', 'Mining', () => MiningScreen),
  Shop: screen('shop', 'Shop', 'Shop', () => ShopScreen),
  ShopItem: screen('shop/:itemId', 'Where to buy', 'Shop', () => ShopItemScreen),
  Profile: screen('profile', 'Profile', 'Profile', () => ProfileScreen),
};
