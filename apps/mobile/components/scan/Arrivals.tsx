import { counted } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '@/components/data/ItemRow';
import { usePaired } from '@/lib/bridge/status';
import { useLoggedDrafts, useWaitingHauls } from '@/lib/scan/drafts';
import { useNewScreenshots } from '@/lib/scan/screenshots';
import { goodsLine } from '@/lib/scan/words';

/** It opens the scan screen on the screenshots, or has that screen read them if it is in front. */
export function ScreenshotsRow() {
  const navigation = useNavigation();
  const { length } = useNewScreenshots();
  if (length === 0) return null;
  return (
    <ItemRow
      icon="desktop-outline"
      title={`Read ${counted(length, 'screenshot')}`}
      detail="New on your PC"
      chevron
      onPress={() => navigation.navigate('HaulingScan', { from: 'pc' })}
    />
  );
}

function DraftsRow() {
  const navigation = useNavigation();
  const drafts = useLoggedDrafts();
  if (!drafts?.length) return null;
  return (
    <ItemRow
      icon="document-text-outline"
      iconTone="info"
      title={`Review ${counted(drafts.length, 'draft')}`}
      detail={goodsLine(drafts)}
      chevron
      onPress={() => navigation.navigate('ScanReview', { from: 'log' })}
    />
  );
}

/** What has come from the PC by itself. Each row is costly to ask, so it is drawn only if it may apply. */
export function Arrivals() {
  const paired = usePaired();
  const hauls = useWaitingHauls();
  return (
    <>
      {paired && <ScreenshotsRow />}
      {!!hauls?.length && <DraftsRow />}
    </>
  );
}
