import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useReducedMotion } from '@/lib/device';
import { FaultBoundary } from '@/components/layout/FaultBoundary';
import { Scene, STACKED_PRESENTATION } from '@/components/layout/Scene';
import { Sidebar } from '@/components/layout/Sidebar';
import { TabBar } from '@/components/layout/TabBar';
import { Column, Row } from '@/components/ui/Flex';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { isTab, type TabName } from '@/lib/navigation/destinations';
import { navigator, useWhereabouts } from '@/lib/navigation/go';
import { useScheme } from '@/lib/theme/useScheme';
import { linking, STACKED_SCREENS, TAB_SCREENS } from './linking';
import { SCREENS, type ScreenName } from './screens';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const propsOf = (name: ScreenName) => ({
  name,
  getComponent: SCREENS[name].load as () => ComponentType,
  options: { title: SCREENS[name].title },
});

const guarded = ({ children }: { children: ReactElement }) => (
  <Scene>
    <FaultBoundary>{children}</FaultBoundary>
  </Scene>
);

const tabBeneath = (name: string): TabName | undefined => SCREENS[name as ScreenName]?.tab;

function noteWhereabouts(): void {
  const screen = navigator.getCurrentRoute()?.name as ScreenName | undefined;
  if (screen) useWhereabouts.setState(isTab(screen) ? { screen, tab: screen } : { screen });
}

function noteStart(): void {
  noteWhereabouts();
  useWhereabouts.setState(({ screen, tab }) => ({ tab: tabBeneath(screen) ?? tab }));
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
      tabBar={() => (tablet ? null : <TabBar />)}
    >
      {TAB_SCREENS.map((name) => (
        <Tab.Screen key={name} {...propsOf(name)} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigation({ firstTab }: { firstTab: TabName }) {
  const { tablet } = useFormFactor();
  const { dark, colors } = useScheme();
  const still = useReducedMotion() || tablet;
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [dark, colors]);

  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Trade'} · Second Screen` }}
      onReady={noteStart}
      onStateChange={noteWhereabouts}
    >
      <Row grow align="stretch" gap="none">
        {tablet && <Sidebar />}
        <Column grow gap="none">
          <Stack.Navigator
            screenLayout={guarded}
            screenOptions={{
              headerShown: false,
              presentation: STACKED_PRESENTATION,
              animation: still ? 'none' : 'default',
            }}
          >
            <Stack.Screen name="Tabs">
              {({ navigation }) => (
                <Tabs first={tabBeneath(navigation.getState().routes.at(-1).name) ?? firstTab} />
              )}
            </Stack.Screen>
            {STACKED_SCREENS.map((name) => (
              <Stack.Screen key={name} {...propsOf(name)} />
            ))}
          </Stack.Navigator>
        </Column>
      </Row>
    </NavigationContainer>
  );
}
