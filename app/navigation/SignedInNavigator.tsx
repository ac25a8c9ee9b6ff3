import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useRecoveredCapture } from '../hooks/camera';
import { CancelledShiftPrompt } from '../screens/worker/clock/CancelledShiftPrompt';
import { useOpenedNotification } from '../store/hooks';
import { useNavigatorLook } from './look';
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
function Interruptions(): ReactElement {
  useOpenedNotification(useOpenTarget());
  useRecoveredCapture();
  return <CancelledShiftPrompt />;
}

export function SignedInNavigator(): ReactElement {
  const { theme, screenOptions } = useNavigatorLook();
  const [ready, setReady] = useState(false);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={() => setReady(true)}>
      <Stack.Navigator screenOptions={screenOptions}>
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
