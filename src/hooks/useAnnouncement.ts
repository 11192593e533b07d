import { useEffect } from 'react';
import { announceMessage } from '@/src/lib/screenReader';

/** Makes a screen reader speak `message` when it is set or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) announceMessage(message);
  }, [message]);
}
