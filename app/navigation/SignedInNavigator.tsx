import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRecoveredCapture } from '../hooks/use-recovered-capture';
import { CancelledShiftPrompt } from '../screens/worker/clock/CancelledShiftPrompt';
import { useOpenedNotification } from '../store/hooks';
import { useNavigatorLook } from './look';
import type { Routes, TabRoutes } from './routes';
import { SCREENS } from './screens';
import { TABS } from './tabs';
import { TabStrip } from './TabStrip';
import { useOpenTarget } from './targets';

const Stack = createStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** Other parameters make another screen, so a notification never swaps the shift under a worker's thumb. */
const byParams = ({ params }: { params?: object }): string => JSON.stringify(params ?? {});

/** A tab that is out of sight stays mounted, and must not take a keyboard's focus. */
function TabPage({ children }: { children: ReactNode }): ReactElement {
  const focus = { inert: !useIsFocused() };
  return (
    <View className="flex-1" {...focus}>
      {children}
    </View>
  );
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={(props) => <TabStrip {...props} />}
    >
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
        {SCREENS.map(({ name, component, startsAfresh }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={startsAfresh ? undefined : byParams}
          />
        ))}
      </Stack.Navigator>
      {ready && <Interruptions />}
    </NavigationContainer>
  );
}
