import { newId } from '../model';
import type { ProductId } from './types';

export const PRODUCT_IDS: readonly ProductId[] = ['pro.weekly', 'pro.monthly'];
export const TEST_RECEIPT_PREFIX = 'test:';

const DAY_MS = 24 * 60 * 60 * 1000;
export const TEST_PERIOD_MS: Record<ProductId, number> = { 'pro.weekly': 7 * DAY_MS, 'pro.monthly': 30 * DAY_MS };

/** What a receipt proves. The id stays the same when the subscription renews. */
export interface Purchase {
  readonly purchaseId: string;
  readonly productId: ProductId;
  readonly expiresAt: string;
}

/** A receipt for a purchase that costs nothing. Anyone can make one, so a served deployment refuses them by default. */
export function testReceipt(
  productId: ProductId,
  {
    purchaseId = newId(),
    expiresAt = new Date(Date.now() + TEST_PERIOD_MS[productId]).toISOString(),
  }: Partial<Omit<Purchase, 'productId'>> = {},
): string {
  return TEST_RECEIPT_PREFIX + JSON.stringify({ purchaseId, productId, expiresAt });
}
