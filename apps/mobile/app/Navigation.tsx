import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import { BridgeBadge } from '@/components/bridge/BridgeBadge';
import { SuggestionBar } from '@/components/journal/SuggestionBar';
import { FaultBoundary } from '@/components/layout/FaultBoundary';
import { PageSlots } from '@/components/layout/Page';
import { Scene, STACKED_PRESENTATION } from '@/components/layout/Scene';
import { Sidebar } from '@/components/layout/Sidebar';
import { TabBar } from '@/components/layout/TabBar';
import { InFrontProvider } from '@/components/layout/WhileInFront';
import { SampleLabel } from '@/components/market/SampleLabel';
import { Box, Row } from '@/components/ui/Flex';
import { useReducedMotion } from '@/lib/device';
import { SidebarFolded, useFormFactor } from '@/lib/hooks/useFormFactor';
import type { StackParams, TabName, TabParams } from '@/lib/navigation/routes';
import { useScheme } from '@/lib/theme/useScheme';
import { fetchLaterScripts } from './later';
import { linking, STACKED_SCREENS, TAB_SCREENS } from './linking';
import { SCREENS, type StackedName } from './screens';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const SLOTS = { top: <SampleLabel />, bottom: <SuggestionBar /> };

const propsOf = <Name extends keyof typeof SCREENS>(name: Name) => ({
  name,
  getComponent: SCREENS[name].load as () => ComponentType,
  options: { title: SCREENS[name].title },
});

/** The tiles need all the room there is. */
const foldsSidebar = (screen: string) => screen === 'Controls';

const guarded = ({ children, route }: { children: ReactElement; route: { name: string } }) => (
  <Scene>
    <SidebarFolded value={foldsSidebar(route.name)}>
      <InFrontProvider>
        <FaultBoundary>{children}</FaultBoundary>
      </InFrontProvider>
    </SidebarFolded>
  </Scene>
);

/** The tab that is showing, or that lies beneath the screen in front. */
function tabOf({ routes }: NavigationState, firstTab: TabName): TabName {
  const tabs = routes[0]!.state;
  if (tabs) return tabs.routes[tabs.index ?? 0]!.name as TabName;
  return routes[1] ? SCREENS[routes[1].name as StackedName].tab : firstTab;
}

function Tabs({ first }: { first: TabName }) {
  const { tablet } = useFormFactor();
  const [initial] = useState(first);
  return (
    <Tab.Navigator
      initialRouteName={initial}
      backBehavior="history"
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !tablet && <TabBar current={state.routes[state.index]!.name} />}
    >
      {TAB_SCREENS.map((name) => (
        <Tab.Screen key={name} {...propsOf(name)} />
      ))}
    </Tab.Navigator>
  );
}

function Shell(props: { state: NavigationState; firstTab: TabName; children: ReactNode }) {
  const { tablet } = useFormFactor();
  // The tabs report no state of their own until it first changes.
  const [first] = useState(tabOf(props.state, props.firstTab));
  const tab = tabOf(props.state, first);
  return (
    <Row grow align="stretch" gap="none">
      {tablet && (
        <SidebarFolded value={props.state.index === 0 && foldsSidebar(tab)}>
          <Sidebar current={tab} foot={<BridgeBadge />} />
        </SidebarFolded>
      )}
      <Box grow>{props.children}</Box>
    </Row>
  );
}

export interface NavigationProps {
  navigationRef?: Ref<NavigationContainerRef<StackParams>>;
}

export function Navigation({ firstTab, navigationRef }: NavigationProps & { firstTab: TabName }) {
  const { tablet } = useFormFactor();
  const { dark, colors } = useScheme();
  const still = useReducedMotion() || tablet;
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      onReady={fetchLaterScripts}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Trade'} · Second Screen` }}
    >
      <PageSlots value={SLOTS}>
        <Stack.Navigator
          layout={({ state, children }) => (
            <Shell state={state} firstTab={firstTab}>
              {children}
            </Shell>
          )}
          screenLayout={guarded}
          screenOptions={{
            headerShown: false,
            presentation: STACKED_PRESENTATION,
            animation: still ? 'none' : 'default',
          }}
        >
          <Stack.Screen name="Tabs">
            {({ navigation }) => <Tabs first={tabOf(navigation.getState(), firstTab)} />}
          </Stack.Screen>
          {STACKED_SCREENS.map((name) => (
            <Stack.Screen key={name} {...propsOf(name)} />
          ))}
        </Stack.Navigator>
      </PageSlots>
    </NavigationContainer>
  );
}
