import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useOpenedNotification } from '../store/hooks';
import { useTheme } from '../theme/theme';
import { payScreens } from './pay-screens';
import type { Routes, TabRoutes } from './routes';
import { TABS } from './tabs';
import { TabStrip } from './TabStrip';
import { useOpenTarget } from './targets';
import { teamScreens } from './team-screens';
import { workScreens } from './work-screens';

const Stack = createStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const SCREENS = [...workScreens, ...teamScreens, ...payScreens];

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabStrip {...props} />}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** What can break in on any screen. */
function Interruptions(): null {
  useOpenedNotification(useOpenTarget());
  return null;
}

export function SignedInNavigator(): ReactElement {
  const { colors, dark } = useTheme();
  const reducedMotion = useReducedMotion();
  const [ready, setReady] = useState(false);
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(reducedMotion && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {SCREENS.map(({ name, component }) => (
          // Other parameters make another screen, so a notification never swaps the shift under a worker's thumb.
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={({ params }) => JSON.stringify(params)}
          />
        ))}
      </Stack.Navigator>
      {ready && <Interruptions />}
    </NavigationContainer>
  );
}
