import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { ToastHost } from './components/ToastHost';
import type { DeviceViews } from './device';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignInNavigator } from './navigation/SignInNavigator';
import type { Runtime } from './runtime';
import { BrandingScreen } from './screens/auth/BrandingScreen';
import { useAuth, useRuntime } from './store/hooks';
import { RuntimeProvider } from './store/RuntimeProvider';
import { useTheme } from './theme/theme';
import { ThemeProvider } from './theme/ThemeProvider';

function Screens(): ReactElement {
  const { device } = useRuntime();
  const { dark } = useTheme();
  const auth = useAuth();
  const started = auth.status !== 'loading';

  useEffect(() => {
    if (started) device.system.hideSplash();
  }, [device, started]);

  // The photos that an account has seen are saved reads too, and the phone may be shared.
  useEffect(() => {
    if (auth.status === 'signed_out') Image.clearDiskCache().catch(device.reportCrash);
  }, [device, auth.status]);

  return (
    <View role="main" className="flex-1 overflow-hidden bg-page">
      <StatusBar style={dark ? 'light' : 'dark'} />
      <CrashBoundary onCrash={(error) => device.reportCrash(error)}>
        {auth.status === 'signed_out' && <SignInNavigator />}
        {auth.status === 'branding' && <BrandingScreen branding={auth.branding} />}
        {auth.status === 'signed_in' && <SignedInNavigator />}
      </CrashBoundary>
      <ToastHost />
    </View>
  );
}

export function App({ runtime, views }: { runtime: Runtime; views: DeviceViews }): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider views={views}>
              <Screens />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeProvider>
  );
}
