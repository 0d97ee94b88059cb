import type { ProductId, User } from '@planner/plan/api';

export interface Product {
  readonly id: ProductId;
  /** As the store writes it, with its currency. */
  readonly price: string;
  /** Buying it costs nothing. */
  readonly isTest: boolean;
}

/** A store that sells Pro. It hands each receipt to the server, which alone decides the entitlement. */
export interface Billing {
  /** Throws the reason if nothing can be bought now. */
  getProducts(): Promise<readonly Product[]>;
  /** Resolves when the server has verified the purchase, or the user has backed out. Throws if it fails. */
  purchase(id: ProductId): Promise<'purchased' | 'cancelled'>;
  /** Hands the server the receipts that the store holds. */
  restore(): Promise<void>;
  /** Gives the server's answer to each receipt. Returns the function that stops listening. */
  onEntitlementChange(listener: (user: User) => void): () => void;
}

export interface BillingServer {
  takesTestPurchases(): Promise<boolean>;
  redeem(receipt: string): Promise<User>;
}
