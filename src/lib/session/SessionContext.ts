import { createContext } from 'react';
import type { SessionStore } from './sessionStore';
import { useRequiredContext } from '../../context/useRequiredContext';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}
