import type { Design, NamedItem, Divider, Opening, PrintedScale, Room, Units, Wall } from '../model';

export interface User {
  readonly id: string;
  readonly email: string;
  readonly createdAt: string;
  readonly defaultUnits: Units;
  readonly entitlement: 'free' | 'pro';
  /** The latest subscription, also after it has lapsed. */
  readonly subscription?: Subscription;
  readonly aiRunsThisMonth: number;
  readonly aiPeriodStart: string;
}

export type ProductId = 'pro.weekly' | 'pro.monthly';

export interface Subscription {
  readonly productId: ProductId;
  readonly expiresAt: string;
  readonly isTest: boolean;
}

export interface SignedIn {
  readonly token: string;
  readonly user: User;
}

/** Each error's code, and the HTTP status that it comes with. */
export const ERROR_STATUS = {
  bad_request: 400,
  bad_reset: 400,
  newer_format: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  pro_required: 402,
  quota_reached: 402,
  wrong_password: 403,
  local_only: 403,
  purchases_off: 403,
  not_found: 404,
  email_taken: 409,
  conflict: 409,
  deleted: 409,
  receipt_taken: 409,
  too_large: 413,
  storage_full: 413,
  bad_image: 422,
  bad_receipt: 422,
  unreadable_plan: 422,
  unsafe: 422,
  cannot_act: 422,
  rate_limited: 429,
  internal: 500,
  generator_failed: 502,
  busy: 503,
  mail_off: 503,
  store_down: 503,
  timeout: 504,
  disk_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  readonly error: { readonly code: ErrorCode; readonly message: string };
  /** With `conflict`, the server's design. With `deleted`, only its summary. */
  readonly current?: Design | DesignSummary;
  /** With `unauthorized`, when the token's account has been deleted. */
  readonly accountDeleted?: true;
}

export type DesignSummary = Pick<
  Design,
  'id' | 'name' | 'thumbnailUrl' | 'version' | 'updatedAt' | 'deletedAt' | 'conflictOf' | 'variantOf'
> & { readonly namedItems?: readonly NamedItem[] };

export interface DesignPage {
  readonly designs: readonly DesignSummary[];
  readonly next: string | null;
}

export interface TracedPlan {
  /** The id to save the draft under. Until a design has it, the import counts as unsaved. */
  readonly designId: string;
  readonly walls: readonly Wall[];
  readonly openings: readonly Opening[];
  /** Between the parts of an open space that have printed sizes of their own. */
  readonly dividers?: readonly Divider[];
  /** The rooms that a printed label names. */
  readonly rooms?: readonly Room[];
  readonly title?: string;
  /** If it is absent or a disagreement, the scale is a guess. */
  readonly printedScale?: PrintedScale;
  /** The longest wall. */
  readonly detectedWall: { readonly wallId: string; readonly lengthMm: number };
  /** The straightened photo that the walls lie on. Its top left corner is the plan's origin. */
  readonly underlay: { readonly imageUrl: string; readonly widthMm: number; readonly heightMm: number };
}

export interface Redesign {
  readonly id: string;
  readonly designId?: string;
  readonly sourceImageUrl: string;
  readonly maskUrl?: string;
  readonly prompt: string;
  readonly catalogIds: readonly string[];
  readonly resultUrl?: string;
  readonly status: 'queued' | 'generating' | 'done' | 'failed';
  readonly createdAt: string;
}

/** What the server holds of one kind of run that is not yet in a design or a gallery. */
export interface Unsaved<Result> {
  readonly latest?: Result;
  /** Those before it, newest first, if there are any. */
  readonly older?: readonly Result[];
  readonly isRunning: boolean;
}

export const MAX_REDESIGN_ITEMS = 6;

export interface RedesignRequest {
  readonly imageUrl: string;
  readonly maskUrl?: string;
  readonly prompt: string;
  readonly catalogIds: readonly string[];
  /** The design whose gallery keeps the result. */
  readonly designId?: string;
}
