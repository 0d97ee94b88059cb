import { type Purchase, TEST_PERIOD_MS, TEST_RECEIPT_PREFIX } from '@planner/plan/api';
import { isRefusal } from '@planner/plan/model';
import { readWith, requests } from '@planner/plan/schema';

/** One for each store that sells subscriptions. */
export interface ReceiptVerifier {
  /** What its receipts start with. */
  readonly prefix: string;
  /** Takes a receipt without its prefix. Gives the purchase as it stands now, or nothing if it is not genuine. */
  verify(receipt: string): Promise<Purchase | undefined>;
}

function jsonOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const testVerifier = (now: () => number): ReceiptVerifier => ({
  prefix: TEST_RECEIPT_PREFIX,
  async verify(receipt) {
    const purchase = readWith(requests.testPurchase, jsonOrNothing(receipt), 'The receipt');
    if (isRefusal(purchase)) return undefined;
    const expiryMs = Math.min(Date.parse(purchase.expiresAt), now() + TEST_PERIOD_MS[purchase.productId]);
    return { ...purchase, expiresAt: new Date(expiryMs).toISOString() };
  },
});
