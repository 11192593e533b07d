import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Refresh } from '@/src/hooks/useRefreshOnFocus';
import { useIsOnline } from '@/src/lib/queryClient';
import { Notice } from './Notice';

/** Says that a screen could not refresh although the phone has a network. */
export function RefreshNotice({ hasFailed, refresh }: Refresh): ReactElement | null {
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({ mutationFn: refresh });
  if (!isOnline || !hasFailed) return null;
  return (
    <Notice
      tone="offline"
      message="Handlens can’t be reached right now, so this may be out of date. Nothing is lost, and it will keep trying."
      action={{ label: isPending ? 'Trying…' : 'Try now', onPress: mutate }}
    />
  );
}
