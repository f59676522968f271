import { useEffect, useEffectEvent } from 'react';
import { ReaderPage } from '@/components/scan/ReaderPage';
import { ScanReview } from '@/components/scan/ScanReview';
import { ScanSources } from '@/components/scan/ScanSources';
import { announce } from '@/lib/feedback/toast';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useLoggedDrafts } from '@/lib/scan/drafts';
import { useNewScreenshots } from '@/lib/scan/screenshots';
import { usePageReader } from '@/lib/scan/usePageReader';
import { useScan } from '@/lib/scan/useScan';
import { savedLine } from '@/lib/scan/words';

/** Reading and review share this screen, so that the reader works on while the player confirms. */
export function ScanScreen({ navigation, route }: ScreenProps<'HaulingScan'>) {
  const { reader, key, page } = usePageReader();
  const queue = useScan(reader);
  const logged = useLoggedDrafts() ?? [];
  const screenshots = useNewScreenshots();
  const [scan] = queue.scans;
  const idle = !scan && !queue.reading;

  const asked = idle && route.params?.from === 'pc' && screenshots.length > 0;
  const finished = idle && queue.outcomes.length > 0 && !queue.failure;
  const readScreenshots = useEffectEvent(() => {
    navigation.setParams({ from: undefined });
    queue.read(screenshots.map((file) => ({ from: 'pc', file })));
  });
  const finish = useEffectEvent(() => {
    if (queue.outcomes.includes('saved')) announce(savedLine(queue));
    if (navigation.isFocused()) navigation.goBack();
  });
  useEffect(() => {
    if (asked) readScreenshots();
    else if (finished) finish();
  }, [asked, finished]);

  const enterByHand = () => navigation.replace('ScanReview', { from: 'manual' });
  return (
    <>
      {scan ? (
        <ScanReview key={scan.picture.uri} scan={scan} queue={queue} logged={logged} />
      ) : (
        <ScanSources queue={queue} onType={enterByHand} />
      )}
      {/* The engine starts while the player chooses a picture, and goes with this screen. */}
      <ReaderPage key={key} {...page} />
    </>
  );
}
