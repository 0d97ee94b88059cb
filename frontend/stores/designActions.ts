import { type Design, isRefusal, newId } from '@planner/plan/model';
import { NEWER_FORMAT, isNewerFormat } from '@planner/plan/schema';
import { currentLibrary, saveDesign } from '@/stores/library';
import { copyOf } from '@/services/sync';

/** Throws the reason if the design cannot be fetched or changed. */
async function editable(id: string): Promise<Design> {
  const design = await currentLibrary()?.openLatest(id);
  if (!design || isRefusal(design)) throw new Error(design?.refused ?? 'Sign in first.');
  if (isNewerFormat(design)) throw new Error(NEWER_FORMAT);
  return design;
}

export async function renameDesign(id: string, name: string): Promise<void> {
  const design = await editable(id);
  if (design.name !== name) saveDesign({ ...design, name });
}

function saveCopy(design: Design, kind: 'copy' | 'change'): string {
  const copy = copyOf(design, newId(), kind, currentLibrary()?.summaries() ?? []);
  saveDesign({ ...copy, createdAt: new Date().toISOString() });
  return copy.id;
}

export async function duplicateDesign(id: string): Promise<void> {
  saveCopy(await editable(id), 'copy');
}

/** Resolves to the id of a copy that is linked to the original. A change to a change has the same original. */
export async function tryChange(id: string): Promise<string> {
  const design = await editable(id);
  const original =
    currentLibrary()
      ?.summaries()
      .find((summary) => summary.id === design.variantOf) ?? design;
  return saveCopy({ ...design, variantOf: original.id }, 'change');
}

export async function dismissConflict(copyId: string): Promise<void> {
  saveDesign({ ...(await editable(copyId)), conflictOf: undefined });
}
