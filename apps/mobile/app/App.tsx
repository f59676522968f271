import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BridgeProvider } from '@/components/bridge/BridgeProvider';
import { JournalFollower } from '@/components/journal/JournalFollower';
import { SightingHost } from '@/components/sightings/SightingHost';
import { GestureHandlerRootView, KeyboardProvider } from '@/lib/device';
import { FaultBoundary } from '@/components/layout/FaultBoundary';
import { OverlayHost } from '@/components/layout/Overlay';
import { QuestionDialog } from '@/components/layout/QuestionDialog';
import { ToastBar } from '@/components/layout/ToastBar';
import { MarketProvider } from '@/components/market/MarketProvider';
import { useSavedPreference } from '@/lib/db/preferences';
import { useHaulContracts } from '@/lib/hauling/hooks';
import { Clock } from '@/lib/hooks/useNow';
import { useSettled } from '@/lib/hooks/useSettled';
import { queries } from '@/lib/queries';
import { onboardedPreference } from '@/lib/settings/general';
import { Themed } from '@/lib/theme/Themed';
import { Navigation, type NavigationProps } from './Navigation';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { Startup } from './Startup';

/** Hauling and Controls open on the contracts, which are then at hand for their first frame. */
function KeptContracts() {
  useHaulContracts();
  return null;
}

const AfterFirstScreen = () => useSettled(null, 500) && <KeptContracts />;

function Screens(props: NavigationProps) {
  const onboarded = useSavedPreference(onboardedPreference);
  // A newcomer's next step is to add a ship.
  const [firstTab] = useState(onboarded ? ('Trade' as const) : ('Fleet' as const));
  if (!onboarded) return <OnboardingScreen />;
  return (
    <BridgeProvider>
      <SightingHost>
        <Navigation {...props} firstTab={firstTab} />
      </SightingHost>
      <JournalFollower />
      <AfterFirstScreen />
    </BridgeProvider>
  );
}

export function App(props: NavigationProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <QueryClientProvider client={queries}>
            <Themed>
              <FaultBoundary>
                <Clock>
                  <OverlayHost>
                    <Startup>
                      <MarketProvider>
                        <Screens {...props} />
                      </MarketProvider>
                    </Startup>
                    <QuestionDialog />
                    <ToastBar />
                  </OverlayHost>
                </Clock>
              </FaultBoundary>
            </Themed>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
