import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A mutation whose `mutate` does nothing while an earlier call is pending. Disabling the control is
 * not enough: `isPending` renders a task later, so a double tap can arrive before it.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: Pick<UseMutationOptions<Data, Error, Variables>, 'mutationFn' | 'onSuccess'>,
): UseMutationResult<Data, Error, Variables> {
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isRunningRef.current = false;
    },
  });
  return {
    ...mutation,
    mutate(...parameters) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutation.mutate(...parameters);
    },
  };
}
