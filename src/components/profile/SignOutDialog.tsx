import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useSessionStore } from '@/src/lib/session/SessionContext';
import { useDraftCount } from '@/src/hooks/useDraftCount';
import { formatCount } from '@/src/lib/formatting';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  onClose: () => void;
}

export function SignOutDialog({ onClose }: Props): ReactElement {
  const { signOut } = useSessionStore();
  const account = useAccount();
  const draftCount = useDraftCount();
  const sentences = [
    'Your Fieldbook and credits stay in your account. You need a connection to sign in again.',
    draftCount > 0 &&
      `${formatCount(draftCount, 'draft')} will stay on this phone, hidden until you sign back in.`,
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
