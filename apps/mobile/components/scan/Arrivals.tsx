import { counted } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '@/components/data/ItemRow';
import { useLoggedDrafts } from '@/lib/scan/drafts';
import { useNewScreenshots } from '@/lib/scan/screenshots';
import { goodsLine } from '@/lib/scan/words';

export function ScreenshotsRow({ count, onPress }: { count: number; onPress: () => unknown }) {
  if (count === 0) return null;
  return (
    <ItemRow
      icon="desktop-outline"
      title={`Read ${counted(count, 'screenshot')}`}
      detail="New on your PC"
      chevron
      onPress={onPress}
    />
  );
}

/** What has come from the PC by itself: new screenshots, and hauls accepted in the game. */
export function Arrivals() {
  const navigation = useNavigation();
  const screenshots = useNewScreenshots();
  const drafts = useLoggedDrafts() ?? [];
  return (
    <>
      <ScreenshotsRow
        count={screenshots.length}
        onPress={() => navigation.navigate('HaulingScan', { from: 'pc' })}
      />
      {drafts.length > 0 && (
        <ItemRow
          icon="document-text-outline"
          iconTone="info"
          title={`Review ${counted(drafts.length, 'draft')}`}
          detail={goodsLine(drafts)}
          chevron
          onPress={() => navigation.navigate('ScanReview', { from: 'log' })}
        />
      )}
    </>
  );
}
