import { LINK_PARAMETER } from '@planner/plan/api';
import { type Design, newDesign } from '@planner/plan/model';
import { formatRefusal, migrate } from '@planner/plan/schema';
import { create } from 'zustand';
import { api } from '@/services/api/client';
import { messageOf, serverErrorOf } from '@/services/api/failures';
import { keepInAddress } from '@/services/device/openingLink';

interface SharedLinkState {
  /** Of the link that is being looked at. */
  readonly secret?: string;
  /** In memory only: it is never stored on the device, nor saved. */
  readonly design?: Design;
  readonly isUnscaled?: boolean;
  /** The floor on show, which the plan and the 3D view share. */
  readonly floorId?: string;
  readonly failure?: { readonly message: string; readonly isDead: boolean };
}

export const useSharedLink = create<SharedLinkState>(() => ({}));

export const showSharedFloor = (floorId: string): void => useSharedLink.setState({ floorId });

async function fetchDesign(secret: string): Promise<SharedLinkState> {
  const { formatVersion, isUnscaled, ...content } = await api.sharedDesign(secret);
  const design = { ...newDesign({ ...content, ownerId: '' }), formatVersion };
  const refusal = formatRefusal(design);
  return refusal ? { failure: { message: refusal.refused, isDead: false } } : { design: migrate(design), isUnscaled };
}

export async function loadSharedDesign(): Promise<void> {
  const { secret } = useSharedLink.getState();
  if (!secret) return;
  useSharedLink.setState({ failure: undefined });
  useSharedLink.setState(
    await fetchDesign(secret).catch((error: unknown) => ({
      failure: { message: messageOf(error), isDead: serverErrorOf(error)?.code === 'not_found' },
    })),
  );
}

/** Shows the design that this address shares. Any other address, or none, leads back to the app. */
export function followSharedLink(address?: string): void {
  const secret = new RegExp(`[?&]${LINK_PARAMETER}=(\\w+)`).exec(address ?? '')?.[1];
  useSharedLink.setState({ secret }, true);
  // So that reloading the page, or passing its address on, opens the same design.
  keepInAddress(secret ? `?${LINK_PARAMETER}=${secret}` : '');
  void loadSharedDesign();
}
