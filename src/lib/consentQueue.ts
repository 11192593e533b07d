import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteValue, readValue, writeValue } from './keyValueStorage';
import type { RetryScheduler } from './retryScheduler';
import { createWriteLock } from './writeLock';

/** An agreement names what the user saw, so that the server can reject an outdated one. */
const decisionSchema = z.union([
  z.object({ hasAiConsent: z.literal(false) }),
  z.object({
    hasAiConsent: z.literal(true),
    modelProviderName: z.string(),
    consentVersion: z.int(),
  }),
]);
export type ConsentDecision = z.infer<typeof decisionSchema>;

/** Holds the user's latest decision until the server has it, across restarts and sign-outs. */
export interface ConsentQueue {
  state: StoreApi<{ pendingDecision: ConsentDecision | null }>;
  /** Resolves once the decision is stored, so it works offline. */
  queueDecision(decision: ConsentDecision): Promise<void>;
  /** Call it before every request that can reach the model. */
  sendPendingDecision(): Promise<void>;
  closeWrites(): Promise<void>;
}

function getStorageKey(userId: string): string {
  return `${userId}/pending-consent`;
}

export function writePendingDecision(userId: string, decision: ConsentDecision): Promise<void> {
  return writeValue(getStorageKey(userId), decision);
}

export async function loadConsentQueue(
  userId: string,
  retryScheduler: RetryScheduler,
  sendDecision: (decision: ConsentDecision) => Promise<void>,
): Promise<ConsentQueue> {
  const { runWrite, closeWrites } = createWriteLock();
  const storedDecision = await readValue(getStorageKey(userId), decisionSchema);
  const state: ConsentQueue['state'] = createStore(() => ({
    pendingDecision: storedDecision ?? null,
  }));

  /** Also sends a decision that the user makes while an earlier one is in flight. */
  async function sendUntilSettled(): Promise<void> {
    const { pendingDecision } = state.getState();
    if (!pendingDecision) return;
    await sendDecision(pendingDecision);
    await runWrite(async () => {
      if (state.getState().pendingDecision !== pendingDecision) return;
      await deleteValue(getStorageKey(userId));
      state.setState({ pendingDecision: null });
    });
    await sendUntilSettled();
  }

  const write = { key: 'consent', sendWrite: sendUntilSettled };
  const sendNow = retryScheduler.addQueue(state, () =>
    state.getState().pendingDecision ? [write] : [],
  );

  return {
    state,
    queueDecision: (decision) =>
      runWrite(async () => {
        await writePendingDecision(userId, decision);
        state.setState({ pendingDecision: decision });
      }),
    async sendPendingDecision() {
      if (state.getState().pendingDecision) await sendNow(write);
    },
    closeWrites,
  };
}
