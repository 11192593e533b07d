import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';

export function useIsOnline(): boolean {
  return useStore(useAccount().deviceStatus, ({ isOnline }) => isOnline);
}
