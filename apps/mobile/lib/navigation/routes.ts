import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName =
  | 'Trade'
  | 'Fleet'
  | 'Hauling'
  | 'Nav'
  | 'More'
  | 'Controls'
  | 'Journal'
  | 'Missions'
  | 'Mining'
  | 'Shop'
  | 'Profile';

export type TabParams = Record<TabName, undefined>;

/** The screens that open over the tabs. Parameters can come from a link, so check them. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Runs: undefined;
  RunDetail: { runId: string };
  Chain: { runId: string; legId: string };
  CargoNotes: undefined;
  Ship: { shipId: string };
  HaulRoute: undefined;
  HaulingScan: { from: 'pc' } | undefined;
  ScanReview: { from: 'log' | 'manual' } | undefined;
  Contract: { contractId: string };
  EditContract: { contractId: string };
  Commodity: { commodityId: string };
  Sightings: undefined;
  Terminal: { terminalId: string };
  ShopItem: { itemId: string };
  LayoutEditor: undefined;
  BridgePairing: { host?: string; port?: string; code?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types its hooks
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
