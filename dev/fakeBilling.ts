import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { zPurchaseRequest } from '@/src/lib/api/generated/zod.gen';
import { AppError, logBackgroundError } from '@/src/lib/appError';
import { deleteValue, readValues, writeValue } from '@/src/lib/keyValueStorage';
import type { Billing, StorePurchase } from '@/src/services/billing';

const SCENARIO_KEY = 'dev/billingScenario';
const PURCHASES_DIRECTORY = 'dev/purchases';
const CHECKOUT_DURATION_MS = 600;
const APPROVAL_DELAY_MS = 15_000;

const PRICES = { credits_3: '£2.99', credits_10: '£7.99', credits_30: '£19.99' };
const LONG_PRICES = {
  credits_3: 'Rp 149.000,00',
  credits_10: 'Rp 449.000,00',
  credits_30: 'Rp 1.199.000,00',
};

const scenarioSchema = z
  .enum(['cancelled', 'declined', 'deferred', 'open_sheet', 'unavailable', 'long_prices'])
  .nullable();
export type BillingScenario = z.infer<typeof scenarioSchema>;

const storedPurchaseSchema = zPurchaseRequest.extend({ paidAtMs: z.number() });
type StoredPurchase = z.infer<typeof storedPurchaseSchema>;

const listeners = new Set<(purchase: StorePurchase) => void>();

/** In the browser, AsyncStorage is localStorage, so the console can set the scenario. */
async function readScenario(): Promise<BillingScenario> {
  const scenario = scenarioSchema.parse(await AsyncStorage.getItem(SCENARIO_KEY));
  if (scenario !== 'unavailable') return scenario;
  throw new AppError('billing_unavailable', `${SCENARIO_KEY} is "unavailable".`);
}

function convertPurchase({ paidAtMs, ...request }: StoredPurchase): StorePurchase {
  return { ...request, transactionId: request.receipt, isPaid: Date.now() >= paidAtMs };
}

async function createPurchase(packId: string, paymentDelayMs: number): Promise<void> {
  const paidAtMs = Date.now() + paymentDelayMs;
  const purchase: StoredPurchase = { platform: 'ios', packId, receipt: randomUUID(), paidAtMs };
  await writeValue(`${PURCHASES_DIRECTORY}/${purchase.receipt}`, purchase);
  await new Promise((resolve) => setTimeout(resolve, paymentDelayMs));
  listeners.forEach((listener) => listener({ ...convertPurchase(purchase), isPaid: true }));
}

/** Sells the packs for nothing. Like a real store, it keeps a purchase until it is finished. */
export const fakeBilling: Billing = {
  async listPacks(packIds) {
    const prices = (await readScenario()) === 'long_prices' ? LONG_PRICES : PRICES;
    return Object.entries(prices)
      .map(([packId, displayPrice]) => ({ packId, displayPrice }))
      .filter(({ packId }) => packIds.includes(packId));
  },
  async buy(packId) {
    switch (await readScenario()) {
      case 'cancelled':
        return 'cancelled';
      case 'declined':
        throw new AppError('checkout_failed', `${SCENARIO_KEY} is "declined".`);
      case 'open_sheet':
        return new Promise(() => undefined);
      case 'deferred':
        createPurchase(packId, APPROVAL_DELAY_MS).catch(logBackgroundError);
        return 'deferred';
      default:
        await createPurchase(packId, CHECKOUT_DURATION_MS);
        return 'completed';
    }
  },
  async restore() {
    await readScenario();
    const { values } = await readValues(PURCHASES_DIRECTORY, storedPurchaseSchema);
    return values.map(convertPurchase);
  },
  finishPurchase: (transactionId) => deleteValue(`${PURCHASES_DIRECTORY}/${transactionId}`),
  watchPurchases(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
