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
import { Clock } from '@/lib/hooks/useNow';
import { queries } from '@/lib/queries';
import { onboardedPreference } from '@/lib/settings/general';
import { Themed } from '@/lib/theme/Themed';
import { Navigation, type NavigationProps } from './Navigation';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { Startup } from './Startup';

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
