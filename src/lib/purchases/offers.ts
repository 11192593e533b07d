import type { Billing, PackPrice } from '@/src/services/billing';
import type { ApiClient } from '../api/client';
import { listCreditPacks } from '../api/store';
import { AppError } from '../appError';

export interface PackOffer extends PackPrice {
  creditCount: number;
}

/** Joins the server's packs, in the server's order, with the store's prices. */
export async function listOffers(api: ApiClient, billing: Billing): Promise<PackOffer[]> {
  const packs = await listCreditPacks(api);
  const prices = await billing.listPacks(packs.map(({ id }) => id));
  const offers = packs.flatMap(({ id, creditCount }) => {
    const price = prices.find(({ packId }) => packId === id);
    return price ? [{ ...price, creditCount }] : [];
  });
  if (offers.length > 0) return offers;
  throw new AppError('billing_unavailable', 'The store returned no product for any pack ID.');
}

/** Returns the price of one credit, or null when the store gave no numeric price. */
export function formatUnitPrice({ amount, currency, creditCount }: PackOffer): string | null {
  if (!amount) return null;
  return (amount / creditCount).toLocaleString(undefined, { style: 'currency', currency });
}
