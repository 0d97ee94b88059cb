import { create } from 'zustand';
import type { Product } from '@/services/billing';

interface PaywallState {
  /** Why the Paywall should open. It comes from sync, which has no screen of its own. */
  readonly offerReason?: string;
  /** The test purchase that waits for a yes or a no. */
  readonly approval?: { readonly product: Product; answer(isApproved: boolean): void };
}

export const usePaywall = create<PaywallState>(() => ({}));

const offeredDesignIds = new Set<string>();

/** Each later save of the design is refused as well, and must not interrupt someone who has said no. */
export function offerProOnce(designId: string, offerReason: string): void {
  if (!offeredDesignIds.has(designId)) usePaywall.setState({ offerReason });
  offeredDesignIds.add(designId);
}

export function askForTestPurchase(product: Product): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(isApproved: boolean): void {
      usePaywall.setState({ approval: undefined });
      resolve(isApproved);
    }
    usePaywall.setState({ approval: { product, answer } });
  });
}
