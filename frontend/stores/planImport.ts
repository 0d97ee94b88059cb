import type { TracedPlan, User } from '@planner/plan/api';
import { type Design, type DesignStart, newDesign } from '@planner/plan/model';
import { byHandStart, tracedStart } from '@planner/plan/photoDraft';
import { useAccount } from '@/stores/account';
import { currentDesign, saveDesign } from '@/stores/library';
import type { Upload } from '@/services/api/ai';

const designFor = ({ id, defaultUnits }: User, start: Partial<DesignStart>): Design =>
  newDesign({ ownerId: id, name: 'Photo plan', units: defaultUnits, ...start });

function saved(design: Design): Design {
  saveDesign(design);
  return design;
}

/** Costs no run. Without an upload, the plan is simply empty. */
export const startByHand = (user: User, upload?: Upload): Design =>
  saved(designFor(user, upload ? byHandStart(upload.imageUrl, upload.width, upload.height) : {}));

/** Saves a draft as a design, once. Someone who has signed out meanwhile finds it on the server when they are back. */
export function keepDraft(user: User, traced: TracedPlan): Design | undefined {
  if (useAccount.getState().user?.id !== user.id) return undefined;
  return currentDesign(traced.designId) ?? saved({ ...designFor(user, tracedStart(traced)), id: traced.designId });
}
