import type { Store } from '@/db/store';
import type { Imaging } from '@/imaging/types';
import type { Log } from '@/log';
import type { UserRow } from '@/models/rows';
import type { Mailer } from './mailers';
import type { ReceiptVerifier } from './receiptVerifiers';

/** Everything that the rules need from outside. */
export interface Context {
  readonly store: Store;
  readonly imaging: Imaging;
  /** Absent where no mail can be sent. */
  readonly mailer?: Mailer;
  readonly verifiers: readonly ReceiptVerifier[];
  readonly log: Log;
  readonly now: () => number;
  /** scrypt's N for new hashes. */
  readonly passwordCost: number;
  readonly aiTimeLimitMs: number;
  readonly uploadStallLimitMs: number;
  readonly accountLimitBytes: number;
}

export interface Caller {
  readonly userId: string;
  readonly signInId: string;
  readonly user: UserRow;
}
