import { AccountService } from './AccountService';
import { AiService } from './AiService';
import { BillingService } from './BillingService';
import type { Context } from './context';
import { DesignService } from './DesignService';
import { GalleryService } from './GalleryService';
import { HealthService } from './HealthService';
import { LinkService } from './LinkService';
import { MediaService } from './MediaService';
import { PendingWork } from './PendingWork';
import { PurgeService } from './PurgeService';
import { RateLimits } from './RateLimits';
import { ResetService } from './ResetService';
import { RunService } from './RunService';
import { StorageService } from './StorageService';
import { UploadSlots } from './UploadSlots';

/** The server's rules, with no HTTP in them. They take unchecked bodies, and throw an ApiError to refuse. */
export interface Services {
  readonly health: HealthService;
  readonly limits: RateLimits;
  readonly uploadSlots: UploadSlots;
  readonly accounts: AccountService;
  readonly resets: ResetService;
  readonly designs: DesignService;
  readonly links: LinkService;
  readonly media: MediaService;
  readonly billing: BillingService;
  readonly ai: AiService;
  readonly gallery: GalleryService;
  readonly purge: PurgeService;
  readonly pending: PendingWork;
}

export function createServices(context: Context, jwtSecret: string): Services {
  const pending = new PendingWork();
  const health = new HealthService(context);
  const purge = new PurgeService(context, pending);
  const storage = new StorageService(context, health, purge);
  const media = new MediaService(context, storage);
  const designs = new DesignService(context, media, storage);
  const gallery = new GalleryService(context, designs);
  return {
    health,
    limits: new RateLimits(context),
    uploadSlots: new UploadSlots(context),
    accounts: new AccountService(context, health, jwtSecret),
    resets: new ResetService(context, pending),
    designs,
    links: new LinkService(context, designs),
    media,
    billing: new BillingService(context),
    ai: new AiService(context, new RunService(context, pending), media, designs),
    gallery,
    purge,
    pending,
  };
}
