import type { Design, Opening, Units, Wall } from '../model';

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

export interface ErrorBody {
  readonly error: { readonly code: string; readonly message: string };
}

export type DesignSummary = Pick<Design, 'id' | 'name' | 'thumbnailUrl' | 'version' | 'updatedAt' | 'deletedAt'>;

export interface DesignPage {
  readonly designs: readonly DesignSummary[];
  readonly next: string | null;
}

export interface PlanImport {
  readonly id: string;
  readonly designId?: string;
  readonly imageUrl: string;
  readonly status: 'uploading' | 'analysing' | 'done' | 'failed';
  readonly error?: string;
  readonly createdAt: string;
}

export interface TracedPlan {
  readonly walls: readonly Wall[];
  readonly openings: readonly Opening[];
  /** The longest wall, at the guessed scale. */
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
