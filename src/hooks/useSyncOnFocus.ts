import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '@/src/context/AccountContext';

/** Fetches the changes made on other phones whenever the screen gains focus. */
export function useSyncOnFocus(): void {
  const { deviceStatus, fieldbookSync } = useAccount();
  useFocusEffect(
    useCallback(() => {
      if (deviceStatus.getState().isOnline) void fieldbookSync.syncRecords();
    }, [deviceStatus, fieldbookSync]),
  );
}
