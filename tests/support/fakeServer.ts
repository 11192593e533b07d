import type {
  Challenge,
  GeoUnit,
  Investigation,
  LedgerEntry,
  Profile,
  PurchaseResult,
  TodayChallenge,
} from '@/src/lib/api/generated/types.gen';
import { buildLedgerEntry } from './builders';
import { buildAttempt } from './challengeBuilders';
import { createErrorResponse, FakeResponse, type Routes } from './fakeApi';

export type ServerData = ReturnType<typeof createServerData>;

/** The fake server's database. Tests arrange and inspect it directly. */
export function createServerData(profile: Profile, records: Investigation[]) {
  return {
    profile,
    /** Submitted and saved investigations, in the order of their arrival. */
    records,
    /** Investigations that are created, but neither submitted nor saved. */
    uploads: [] as Investigation[],
    deletedIds: new Set<string>(),
    /** The investigation ID of each accepted run, follow-up and reassessment, by request ID. */
    acceptedRequests: new Map<string, string>(),
    /** When set, a submit responds with the completed run, so that a test need not poll. */
    hasInstantRuns: false,
    geoUnits: [] as GeoUnit[],
    ledger: [] as LedgerEntry[],
    challenges: { today: null as TodayChallenge | null, practice: [] as Challenge[] },
  };
}

/** Every route outside /investigations. */
export function createAccountRoutes(serverData: ServerData): Routes {
  const { challenges, ledger } = serverData;
  const purchaseResults = new Map<string, PurchaseResult>();
  return {
    'POST /auth/session': () => ({ sessionToken: 'session-token', profile: serverData.profile }),
    'DELETE /auth/session': () => new FakeResponse(204),
    'GET /account': () => serverData.profile,
    'PATCH /account'({
      body: { modelProviderName, consentVersion, expectedDisplayName, ...update },
    }) {
      const { profile } = serverData;
      const knownNames = [expectedDisplayName ?? profile.displayName, update.displayName];
      if (!knownNames.includes(profile.displayName))
        return createErrorResponse(409, 'edit_conflict');
      const isCurrent =
        modelProviderName === profile.modelProviderName &&
        consentVersion === profile.consentVersion;
      if (update.hasAiConsent && !isCurrent) return createErrorResponse(409, 'consent_outdated');
      if (update.hasAiConsent === false) profile.consentVersion += 1;
      return Object.assign(profile, update);
    },
    'DELETE /account': () => ({ requiresManualRevocation: false }),
    'GET /images/:storageKey': () =>
      new FakeResponse(200, new ArrayBuffer(1), { 'content-type': 'image/jpeg' }),
    'GET /geounits': () => serverData.geoUnits,

    'GET /store/packs': () =>
      [3, 10, 30].map((creditCount) => ({ id: `credits_${creditCount}`, creditCount })),
    'GET /store/history': ({ query: { page } }) => ledger.slice((page - 1) * 50, page * 50),
    'POST /store/verify'({ body: { packId, receipt } }) {
      const firstResult = purchaseResults.get(receipt);
      if (firstResult) {
        return new FakeResponse(409, { code: 'duplicate_purchase', message: '', ...firstResult });
      }
      const creditsAdded = Number(packId.replace('credits_', ''));
      const creditBalance = (serverData.profile.creditBalance += creditsAdded);
      ledger.unshift(buildLedgerEntry({ delta: creditsAdded }));
      purchaseResults.set(receipt, { creditsAdded, creditBalance });
      return purchaseResults.get(receipt);
    },

    'GET /challenges/today': () => challenges.today ?? createErrorResponse(404, 'no_challenge'),
    'GET /challenges/practice': () => challenges.practice,
    'POST /challenges/:id/attempts'({ params, body }) {
      const { today, practice } = challenges;
      const attempt = buildAttempt({ challengeId: params.id, answers: body.answers });
      const question = practice.find(({ id }) => id === params.id);
      if (question || !today) {
        challenges.practice = practice.map((other) =>
          other === question ? { ...other, attempt } : other,
        );
        return { ...attempt, streak: today?.streak ?? 0 };
      }
      if (today.attempt) return { ...today.attempt, streak: today.streak };
      // Any other ID is that of the challenge which was replaced at midnight.
      if (params.id === today.id) {
        today.attempt = attempt;
        today.completedDates.push(today.date);
      }
      return { ...attempt, streak: (today.streak += 1) };
    },
  };
}
