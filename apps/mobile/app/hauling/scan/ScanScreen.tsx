import { Page } from '@/components/layout/Page';
import { ReaderPage } from '@/components/scan/ReaderPage';
import { ReadingCard } from '@/components/scan/ReadingCard';
import { ScanChoices } from '@/components/scan/ScanChoices';
import { Viewfinder } from '@/components/scan/Viewfinder';
import type { ScreenProps } from '@/lib/navigation/routes';
import { holdScan } from '@/lib/scan/scanned';
import { useCamera } from '@/lib/scan/useCamera';
import { usePageReader } from '@/lib/scan/usePageReader';
import { useScan } from '@/lib/scan/useScan';

export function ScanScreen({ navigation }: ScreenProps<'HaulingScan'>) {
  const { reader, key, page } = usePageReader();
  const camera = useCamera();
  const { state, pick, readPhoto, cancel } = useScan(reader, (result) => {
    holdScan(result);
    navigation.replace('ScanReview', { from: 'scan' });
  });

  return (
    <>
      <Page title="Scan a contract" fill={camera.state === 'open'}>
        {camera.state === 'open' ? (
          <Viewfinder
            onPhoto={(picture) => {
              camera.close();
              readPhoto(picture);
            }}
            onClose={camera.close}
            onUnavailable={camera.giveUp}
          />
        ) : state.step === 'reading' ? (
          <ReadingCard picture={state.picture} progress={state.progress} onCancel={cancel} />
        ) : (
          <ScanChoices
            camera={camera.state}
            problem={state.problem}
            onCamera={camera.open}
            onPick={pick}
            onType={() => navigation.replace('ScanReview', { from: 'manual' })}
          />
        )}
      </Page>
      {/* The engine starts while the player chooses a picture, and goes with this screen. */}
      <ReaderPage key={key} {...page} />
    </>
  );
}
