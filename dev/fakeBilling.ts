import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { zPurchaseRequest } from '@/src/lib/api/generated/zod.gen';
import { AppError, logBackgroundError } from '@/src/lib/appError';
import { deleteValue, readValues, writeValue } from '@/src/lib/keyValueStorage';
import type { Billing, PackPrice, StorePurchase } from '@/src/services/billing';

const SCENARIO_KEY = 'dev/billingScenario';
const PURCHASES_DIRECTORY = 'dev/purchases';
const CHECKOUT_DURATION_MS = 600;
const APPROVAL_DELAY_MS = 15_000;

const PRICES: PackPrice[] = [
  { packId: 'credits_3', displayPrice: '£2.99', amount: 2.99, currency: 'GBP' },
  { packId: 'credits_10', displayPrice: '£7.99', amount: 7.99, currency: 'GBP' },
  { packId: 'credits_30', displayPrice: '£19.99', amount: 19.99, currency: 'GBP' },
];
const LONG_PRICES: PackPrice[] = [
  { packId: 'credits_3', displayPrice: 'Rp 149.000,00', amount: 149_000, currency: 'IDR' },
  { packId: 'credits_10', displayPrice: 'Rp 449.000,00', amount: 449_000, currency: 'IDR' },
  { packId: 'credits_30', displayPrice: 'Rp 1.199.000,00', amount: 1_199_000, currency: 'IDR' },
];

const scenarioSchema = z
  .enum(['cancelled', 'declined', 'deferred', 'open_sheet', 'unavailable', 'long_prices'])
  .nullable();
type BillingScenario = z.infer<typeof scenarioSchema>;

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
    return prices.filter(({ packId }) => packIds.includes(packId));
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
