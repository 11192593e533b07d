import { focusManager } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(): string {
  return dayjs().format(LOCAL_DATE_FORMAT);
}

/** Calls `listener` whenever the local date may have changed. Returns a function that unsubscribes. */
export function watchLocalDate(listener: () => void): () => void {
  let timer = startMidnightTimer();

  function startMidnightTimer(): ReturnType<typeof setTimeout> {
    const now = dayjs();
    return setTimeout(notifyListener, now.add(1, 'day').startOf('day').diff(now));
  }

  function notifyListener(): void {
    clearTimeout(timer);
    timer = startMidnightTimer();
    listener();
  }

  // Timers are suspended in the background, where the time zone can also change.
  const unsubscribe = focusManager.subscribe(notifyListener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns the phone's date as "YYYY-MM-DD", and renders again when it changes. */
export function useLocalDate(): string {
  return useSyncExternalStore(watchLocalDate, getLocalDate);
}
