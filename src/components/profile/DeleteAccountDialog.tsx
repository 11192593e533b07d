import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useSessionStore } from '@/src/lib/session/SessionContext';
import { useDraftCount } from '@/src/hooks/useDrafts';
import { useProfile } from '@/src/lib/queries/profile';
import { formatCount, formatList } from '@/src/lib/formatting';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  onClose: () => void;
}

export function DeleteAccountDialog({ onClose }: Props): ReactElement {
  const { deleteAccount } = useSessionStore();
  const account = useAccount();
  const { creditBalance } = useProfile();
  const draftCount = useDraftCount();
  const losses = [
    draftCount > 0 && formatCount(draftCount, 'draft'),
    creditBalance > 0 && formatCount(creditBalance, 'credit'),
  ].filter((loss) => loss !== false);
  const sentences = [
    'This erases your profile and every investigation, photo and note.',
    losses.length > 0 && `You will also lose ${formatList(losses)}.`,
    'It can’t be undone.',
  ];
  return (
    <ConfirmDialog
      title="Delete your account?"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Delete everything"
      onConfirm={() => deleteAccount(account)}
      onClose={onClose}
    />
  );
}
