import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { SessionContext, useSessionStore } from '@/src/lib/session/SessionContext';
import { useAppStartup } from '@/src/hooks/useAppStartup';
import { STACK_OPTIONS } from '@/src/theme/navigation';

export { CrashScreen as ErrorBoundary } from '@/src/components/ui/CrashScreen';

void preventAutoHideAsync();

function RootStack(): ReactElement {
  const isSignedIn = useStore(useSessionStore().state, ({ account }) => account !== null);
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement | null {
  const sessionStore = useAppStartup();
  if (!sessionStore) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={DarkTheme}>
          <SessionContext value={sessionStore}>
            <StatusBar style="light" />
            <RootStack />
          </SessionContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
