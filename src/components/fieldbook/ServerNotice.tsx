import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useIsServerFailing } from '@/src/hooks/useIsServerFailing';
import { refreshAccount } from '@/src/lib/session/backgroundTasks';
import { Notice } from '../ui/Notice';

export function ServerNotice(): ReactElement | null {
  const account = useAccount();
  const isServerFailing = useIsServerFailing();
  const { mutate, isPending } = useMutation({ mutationFn: () => refreshAccount(account) });
  if (!isServerFailing && !isPending) return null;
  return (
    <Notice
      tone="offline"
      message="Handlens can’t be reached right now. Nothing is lost, and it will keep trying."
      action={{ label: isPending ? 'Trying…' : 'Try now', onPress: mutate }}
    />
  );
}
