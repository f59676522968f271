import type { ScreenEntry } from '@/lib/navigation/screen';
import { fleetScreens } from './fleet/screens';
import { scanScreens } from './hauling/scan/screens';
import { haulingScreens } from './hauling/screens';
import { controlScreens } from './more/controls/screens';
import { journalScreens } from './more/journal/screens';
import { miningScreens } from './more/mining/screens';
import { missionScreens } from './more/missions/screens';
import { moreScreens } from './more/screens';
import { shopScreens } from './more/shop/screens';
import { navScreens } from './nav/screens';
import { tradeScreens } from './trade/screens';

export const SCREENS = {
  ...tradeScreens,
  ...fleetScreens,
  ...haulingScreens,
  ...scanScreens,
  ...navScreens,
  ...moreScreens,
  ...missionScreens,
  ...miningScreens,
  ...shopScreens,
  ...journalScreens,
  ...controlScreens,
};

export type ScreenName = keyof typeof SCREENS;

export type ScreenParams = {
  [Name in ScreenName]: (typeof SCREENS)[Name] extends ScreenEntry<infer Params> ? Params : never;
};
