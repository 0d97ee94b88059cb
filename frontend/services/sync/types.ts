import type { DesignPage, DesignSummary } from '@planner/plan/api';
import type { Design } from '@planner/plan/model';

/** The fields that can be changed on one device while another draws, with no conflict. */
export type DesignLabels = Pick<Design, 'name' | 'units' | 'conflictOf'>;

/** Enough of the server's version to tell later which side changed what. */
export interface Baseline extends DesignLabels {
  readonly drawingChecksum: string;
}

/** All that the device knows of one design. It is stored whole, so the dirty mark is never apart from the edit. */
export interface StoredEntry {
  readonly id: string;
  /** The server's version that this is based on; 0 when the server has none. */
  readonly version: number;
  /** Of that version. Without it, any two different drawings are a conflict. */
  readonly baseline?: Baseline;
  /** Absent when the change that waits is a deletion. */
  readonly design?: Design;
  /** The dirty mark. It names the change that the server lacks, and is the upload's idempotency key. */
  readonly changeId?: string;
  /** `updatedAt` of each upload that got no answer, by which a conflict with oneself is known. */
  readonly unanswered?: readonly string[];
  /** Why the server refused the change. */
  readonly refusal?: string;
  /** Not an edit, but a design that the server once had and seems to have lost. */
  readonly isRestoring?: boolean;
  readonly needsThumbnail?: boolean;
}

export type DesignEntry = StoredEntry & { readonly design: Design };

export interface DeviceStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PutAnswer =
  | { readonly kind: 'saved'; readonly version: number }
  | { readonly kind: 'conflict'; readonly current: Design }
  | { readonly kind: 'deleted' }
  | { readonly kind: 'refused'; readonly reason: string; readonly needsPro: boolean };

/** Each call throws a `SyncFailure` when it has no usable answer. */
export interface Transport {
  list(after?: string): Promise<DesignPage>;
  summary(id: string): Promise<DesignSummary | undefined>;
  fetch(id: string): Promise<Design | undefined>;
  put(design: Design, idempotencyKey: string): Promise<PutAnswer>;
  remove(id: string, version: number): Promise<Exclude<PutAnswer, { kind: 'saved' }>>;
}

/** `unreachable` ends a round of syncing, `busy` and `serverError` skip one design, and `signedOut` pauses sync. */
export class SyncFailure extends Error {
  constructor(
    readonly kind: 'unreachable' | 'busy' | 'serverError' | 'signedOut',
    message: string,
  ) {
    super(message);
  }
}

export interface Clock {
  nowMs(): number;
  /** Returns the function that cancels it. */
  after(delayMs: number, task: () => void): () => void;
}

export interface SyncDependencies {
  readonly userId: string;
  readonly storage: DeviceStorage;
  readonly transport: Transport;
  readonly clock: Clock;
  readonly newId: () => string;
  /** Shows the user a sentence. */
  readonly notify: (message: string) => void;
  /** Called once for each change that the server refuses for want of Pro. */
  readonly offerPro?: (designId: string, reason: string) => void;
}

export interface SaveState {
  readonly status: 'saved' | 'saving' | 'offline' | 'failed';
  readonly reason?: string;
}
