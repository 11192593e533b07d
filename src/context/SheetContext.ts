import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** Counts a sheet as open. Returns a function that counts it as closed. */
type RegisterSheet = () => () => void;

export const SheetContext = createContext<RegisterSheet | null>(null);

export function useRegisterSheet(): RegisterSheet {
  return useRequiredContext(SheetContext, 'SheetContext');
}
