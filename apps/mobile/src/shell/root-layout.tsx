import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider, useSession } from '../features/auth/session.tsx';
import { ErrorScreen } from '../features/monitoring/error-screen.tsx';
import { ScreenViewReporter } from '../features/monitoring/screen-view-reporter.tsx';
import { AppearanceProvider } from '../features/settings/appearance.tsx';
import { COLORS, FONT_ASSETS, ToastProvider, useTheme } from '../ui/index.ts';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

function RootStack(): ReactNode {
  const { session } = useSession();
  const { colorScheme } = useTheme();
  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, animation: 'fade' }}
        unstable_screenErrorBoundary={ErrorScreen}
      >
        <Stack.Protected guard={session !== null} redirectTo="sign-in">
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null} redirectTo="(account)">
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <ScreenViewReporter />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppearanceProvider>
            <ToastProvider>
              <SessionProvider>
                <RootStack />
              </SessionProvider>
            </ToastProvider>
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
