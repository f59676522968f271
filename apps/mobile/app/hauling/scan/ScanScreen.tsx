import { useEffect, useEffectEvent, useState } from 'react';
import { Page } from '@/components/layout/Page';
import { ReaderPage } from '@/components/scan/ReaderPage';
import { ReadingCard } from '@/components/scan/ReadingCard';
import { ScanChoices } from '@/components/scan/ScanChoices';
import { ScanReview } from '@/components/scan/ScanReview';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { announce, reportFailure } from '@/lib/feedback/toast';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useLoggedDrafts } from '@/lib/scan/drafts';
import { needsCameraApp, photoFromCameraApp, pickPictures } from '@/lib/scan/picker';
import { useNewScreenshots } from '@/lib/scan/screenshots';
import { useCamera } from '@/lib/scan/useCamera';
import { usePageReader } from '@/lib/scan/usePageReader';
import { useScan } from '@/lib/scan/useScan';
import { savedLine } from '@/lib/scan/words';

/** Reading and review share this screen, so that the reader works on while the player confirms. */
export function ScanScreen({ navigation, route }: ScreenProps<'HaulingScan'>) {
  const { reader, key, page } = usePageReader();
  const camera = useCamera();
  const queue = useScan(reader);
  const logged = useLoggedDrafts();
  const screenshots = useNewScreenshots();
  const [outcomes, setOutcomes] = useState<boolean[]>([]);
  const [scan] = queue.scans;

  function readScreenshots() {
    navigation.setParams({ from: undefined });
    queue.read(screenshots.map((file) => ({ from: 'pc', file })));
  }
  const asked = route.params?.from === 'pc' && screenshots.length > 0 && !scan && !queue.reading;
  const start = useEffectEvent(readScreenshots);
  useEffect(() => {
    if (asked) start();
  }, [asked]);

  const finished = outcomes.length > 0 && !scan && !queue.reading && !queue.failure;
  const finish = useEffectEvent(() => {
    const saved = outcomes.filter(Boolean).length;
    if (saved > 0) announce(savedLine(saved, queue.skipped));
    if (navigation.isFocused()) navigation.goBack();
  });
  useEffect(() => {
    if (finished) finish();
  }, [finished]);

  return (
    <>
      {scan ? (
        <ScanReview
          key={scan.picture.uri}
          scan={scan}
          queue={queue}
          logged={logged ?? []}
          onSettled={(saved) => setOutcomes((earlier) => [...earlier, saved])}
        />
      ) : (
        <Page title="Scan a contract" fill={camera.state === 'open'}>
          {camera.state === 'open' ? (
            <Viewfinder
              onPhoto={(picture) => {
                camera.close();
                queue.read([{ from: 'camera', picture }]);
              }}
              onClose={camera.close}
              onUnavailable={camera.giveUp}
            />
          ) : queue.reading ? (
            <ReadingCard {...queue.reading} onCancel={queue.cancel} />
          ) : (
            <ScanChoices
              camera={camera.state}
              failure={queue.failure}
              skipped={queue.skipped}
              screenshots={screenshots.length}
              onScreenshots={readScreenshots}
              onCamera={() =>
                needsCameraApp()
                  ? photoFromCameraApp().then(queue.read, reportFailure)
                  : camera.open()
              }
              onPick={() => pickPictures().then(queue.read, reportFailure)}
              onType={() => navigation.replace('ScanReview', { from: 'manual' })}
            />
          )}
        </Page>
      )}
      {/* The engine starts while the player chooses a picture, and goes with this screen. */}
      <ReaderPage key={key} {...page} />
    </>
  );
}
