import { HttpError } from '../http/httpError.js';
import type { CreditPack } from './schemas.js';

export const CREDIT_PACKS: CreditPack[] = [
  { id: 'credits_3', creditCount: 3 },
  { id: 'credits_10', creditCount: 10 },
  { id: 'credits_30', creditCount: 30 },
];

export function getCreditPack(productId: string): CreditPack {
  const pack = CREDIT_PACKS.find(({ id }) => id === productId);
  if (pack) return pack;
  throw new HttpError(422, 'unknown_product', `Product "${productId}" is not a credit pack.`);
}
