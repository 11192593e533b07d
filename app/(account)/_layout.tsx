import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SheetProvider } from '@/src/components/ui/SheetProvider';
import { AccountContext } from '@/src/context/AccountContext';
import { useSessionStore } from '@/src/lib/session/SessionContext';
import { STACK_OPTIONS } from '@/src/theme/navigation';

export default function AccountLayout(): ReactElement | null {
  const account = useStore(useSessionStore().state, (state) => state.account);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <SheetProvider>
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="capture" options={{ gestureEnabled: false }} />
          </Stack>
        </SheetProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
