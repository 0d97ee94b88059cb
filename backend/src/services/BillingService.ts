import { TEST_RECEIPT_PREFIX, type User } from '@planner/plan/api';
import { requests } from '@planner/plan/schema';
import { ApiError, input } from '@/ApiError';
import { publicUser } from '@/models/users';
import { updateUser } from './AccountService';
import type { Caller, Context } from './context';

export class BillingService {
  constructor(private readonly context: Context) {}

  get takesTestPurchases(): boolean {
    return this.context.verifiers.some(({ prefix }) => prefix === TEST_RECEIPT_PREFIX);
  }

  /** Sending a receipt again, as a restore does, adds no time. */
  async redeem(caller: Caller, body: unknown): Promise<User> {
    const { store, verifiers, now } = this.context;
    const { receipt } = input(requests.receipt, body);
    const isTest = receipt.startsWith(TEST_RECEIPT_PREFIX);
    const verifier = verifiers.find(({ prefix }) => receipt.startsWith(prefix));
    if (isTest && !verifier) throw new ApiError('purchases_off', 'This server does not accept test purchases.');
    const purchase = await verifier?.verify(receipt.slice(verifier.prefix.length));
    if (!verifier || !purchase) throw new ApiError('bad_receipt', 'This purchase could not be verified.');

    const purchaseId = verifier.prefix + purchase.purchaseId;
    await store.purchases.insert({ id: purchaseId, ownerId: caller.userId });
    if ((await store.purchases.get(purchaseId))?.ownerId !== caller.userId) {
      throw new ApiError('receipt_taken', 'This purchase belongs to another account.');
    }
    const user = await updateUser(this.context, caller, (row) => {
      // News of the same purchase always counts, since it may be a refund. Another must last longer.
      const held = row.subscription;
      const isOutlasted = held && held.purchaseId !== purchaseId && held.expiresAt >= purchase.expiresAt;
      return isOutlasted ? undefined : { ...row, subscription: { ...purchase, purchaseId, isTest } };
    });
    return publicUser(user, now());
  }
}
