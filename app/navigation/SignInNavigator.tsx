import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import type { AuthRoutes } from '../screens/auth/routes';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useNavigatorLook } from './look';

const Stack = createStackNavigator<AuthRoutes>();

export function SignInNavigator(): ReactElement {
  const { theme, screenOptions } = useNavigatorLook();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
