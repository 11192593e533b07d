import dayjs from 'dayjs';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';

/** Returns the local date, and renders again when the app is resumed on another day. */
export function useToday(): string {
  return useStore(useAccount().deviceStatus, () => dayjs().format('YYYY-MM-DD'));
}
