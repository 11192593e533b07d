import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSessionStore } from '@/src/lib/session/SessionContext';
import type { SignOutReason } from '@/src/lib/session/sessionStore';
import { Notice } from '../ui/Notice';

const MESSAGES: Record<SignOutReason, string | null> = {
  requested: null,
  expired: 'Your session has ended. Sign in again: any drafts are still on this phone.',
  revoked:
    'You stopped using Sign in with Apple for Handlens. Sign in again: any drafts are still on this phone.',
  deleted: 'Your account has been deleted.',
  deleted_without_revocation:
    'Your account has been deleted. To finish, open Settings, tap your name, then Sign in with Apple, and remove Handlens.',
};

/** Says why the user is back on the sign-in screen. */
export function SignOutNotice(): ReactElement | null {
  const reason = useStore(useSessionStore().state, ({ signOutReason }) => signOutReason);
  const message = reason && MESSAGES[reason];
  return message ? <Notice tone="info" message={message} /> : null;
}
