import { screen } from '@/lib/navigation/screen';
import { HaulingScreen } from './HaulingScreen';
import { HaulRouteScreen, type HaulRouteParams } from './HaulRouteScreen';
import { EditContractScreen, ScanReviewScreen, type ReviewParams } from './ReviewScreens';

export const haulingScreens = {
  Hauling: screen({ path: 'hauling', title: 'Hauling', load: () => HaulingScreen }),
  HaulRoute: screen<HaulRouteParams>({
    path: 'hauling/route',
    title: 'Haul route',
    tab: 'Hauling',
    load: () => HaulRouteScreen,
  }),
  ScanReview: screen<ReviewParams>({
    path: 'hauling/review',
    title: 'Scan review',
    tab: 'Hauling',
    load: () => ScanReviewScreen,
  }),
  EditContract: screen<{ contractId: string }>({
    path: 'contracts/:contractId/edit',
    title: 'Edit contract',
    tab: 'Missions',
    load: () => EditContractScreen,
  }),
};
