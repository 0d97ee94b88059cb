import { create } from 'zustand';
import type { Product } from '@/services/billing';

interface PaywallState {
  /** Why the Paywall should open, for code that has no screen of its own. */
  readonly offerReason?: string;
  /** The test purchase that waits for a yes or a no. */
  readonly approval?: { readonly product: Product; answer(isApproved: boolean): void };
}

export const usePaywall = create<PaywallState>(() => ({}));

export const offerPro = (offerReason: string): void => usePaywall.setState({ offerReason });

export function askForTestPurchase(product: Product): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(isApproved: boolean): void {
      usePaywall.setState({ approval: undefined });
      resolve(isApproved);
    }
    usePaywall.setState({ approval: { product, answer } });
  });
}
