import type { User } from '@planner/plan/api';
import { type Design, type DesignStart, newDesign } from '@planner/plan/model';
import { byHandStart, tracedStart } from '@planner/plan/scale';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAccount } from '@/stores/account';
import { saveDesign } from '@/stores/library';
import { NoReply, tracePlan, type Upload } from './ai';
import { parsedOrNothing } from './sync';
import { unfinishedImportKey } from './sync/keys';

function startDesign({ id, defaultUnits }: User, start: Partial<DesignStart>): Design {
  const design = newDesign({ ownerId: id, name: 'Photo plan', units: defaultUnits, ...start });
  saveDesign(design);
  return design;
}

/** Costs no run. Without an upload, the plan is simply empty. */
export const startByHand = (user: User, upload?: Upload): Design =>
  startDesign(user, upload ? byHandStart(upload.imageUrl, upload.width, upload.height) : {});

/** An import whose answer never reached this device, perhaps because the app was closed meanwhile. */
export async function unfinishedImport(userId: string): Promise<Upload | undefined> {
  const text = await AsyncStorage.getItem(unfinishedImportKey(userId)).catch(() => null);
  return text ? (parsedOrNothing(text) as Upload | undefined) : undefined;
}

/** Traces an upload and saves the draft as a new design. */
export async function importPlan(user: User, upload: Upload): Promise<Design> {
  const key = unfinishedImportKey(user.id);
  // The note is only a safety net, so a full disk must not stop the import.
  const forget = (): Promise<void> => AsyncStorage.removeItem(key).catch(() => undefined);
  await AsyncStorage.setItem(key, JSON.stringify(upload)).catch(() => undefined);
  try {
    const traced = await tracePlan(upload.imageUrl);
    // Someone who signed out meanwhile collects the draft when they are back.
    if (useAccount.getState().user?.id !== user.id) throw new NoReply();
    void forget();
    return startDesign(user, tracedStart(traced));
  } catch (error) {
    if (!(error instanceof NoReply)) void forget();
    throw error;
  }
}
