import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { useSessionStore } from '@/src/lib/session/SessionContext';
import { useDraftCount } from '@/src/hooks/useDrafts';
import { formatCount, formatList } from '@/src/lib/formatting';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  onClose: () => void;
}

export function SignOutDialog({ onClose }: Props): ReactElement {
  const { signOut } = useSessionStore();
  const account = useAccount();
  const draftCount = useDraftCount();
  const findingCount = useStore(account.findingStore.state, ({ findings }) => findings.length);
  const hasUnsentDeletion = useStore(
    account.draftStore.state,
    ({ discardedIds }) => discardedIds.length > 0,
  );
  const { pendingDecision } = useStore(account.consentQueue.state);
  const unsentItems = [
    draftCount > 0 && formatCount(draftCount, 'draft'),
    findingCount > 0 && formatCount(findingCount, 'queued finding'),
  ].filter((item) => item !== false);
  const sentences = [
    'Your Fieldbook and credits stay in your account. You need a connection to sign in again.',
    unsentItems.length > 0 &&
      `${formatList(unsentItems)} will stay on this phone, hidden until you sign back in.`,
    hasUnsentDeletion && 'What you uploaded of a deleted draft has not been erased yet.',
    pendingDecision?.hasAiConsent === false &&
      'Your withdrawal of consent has not been sent, so it won’t reach your other phones until you sign back in here.',
  ];
  return (
    <ConfirmDialog
      title="Sign out?"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Sign out"
      confirmVariant="primary"
      onConfirm={() => signOut(account)}
      onClose={onClose}
    />
  );
}
