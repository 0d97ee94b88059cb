import type { Design } from '@planner/plan/model';
import { haveEqualContent } from '@planner/plan/schema';
import { knownDesigns, type SyncContext } from './context';
import { conflictCopyOf } from './copies';
import { hasDesign, unsent } from './entries';
import { baselineOf } from './merge';

/** An edit of a state that is no longer remembered is taken for a conflict, so forgetting loses nothing. */
export const REMEMBERED_EDITS = 1_000;

export const conflictNotice = (copy: Design): string =>
  `This design was also changed somewhere else. Both are kept: see “${copy.name}”.`;

/** Stamps edits and deletions, writes them to the device, and notices one that was made on a stale state. */
export class EditRecorder {
  /** Shown at once, and stored a moment later. `undefined` is a deletion. */
  readonly waiting = new Map<string, Design | undefined>();
  /**
   * For each edit made here, the state that its unbroken run of edits began from. A stored design from another run came
   * from another device or tab, and the edit was made without seeing it.
   */
  private readonly origins = new Map<string, string>();
  private lastEditMs = 0;

  constructor(private readonly context: SyncContext) {}

  async save(edited: Design): Promise<void> {
    const { store, clock, newId, notify } = this.context;
    // The time also names the edit, so it is never one that has just been used.
    this.lastEditMs = Math.max(clock.nowMs(), this.lastEditMs + 1);
    if (this.lastEditMs === Date.parse(edited.updatedAt)) this.lastEditMs++;
    const design = { ...edited, updatedAt: new Date(this.lastEditMs).toISOString() };
    const origin = this.originOf(edited);
    this.remember(edited, origin);
    this.remember(design, origin);
    this.waiting.set(design.id, design);

    await store.change(design.id, (stored) => {
      const version = hasDesign(stored) ? stored.version : edited.version;
      const { unanswered, needsThumbnail } = stored ?? {};
      // A record from the first release has no baseline.
      const baseline =
        stored?.baseline ?? (hasDesign(stored) && !stored.changeId ? baselineOf(stored.design) : undefined);
      const entry = { ...unsent({ ...design, version }, newId()), baseline, unanswered, needsThumbnail };
      if (!hasDesign(stored) || this.originOf(stored.design) === this.originOf(design)) return entry;
      // The server has the newer state. Sent as version 0, this edit gets a conflict, which keeps both.
      if (!stored.changeId) return unsent({ ...design, version: 0 }, newId());
      if (haveEqualContent(stored.design, design)) return entry;
      const copy = conflictCopyOf(stored.design, knownDesigns(this.context));
      notify(conflictNotice(copy));
      return [entry, copy];
    });
    if (this.waiting.get(design.id) === design) this.waiting.delete(design.id);
  }

  /** `seen` is the state that the user was looking at. Anything newer is not theirs to delete. */
  async remove(seen: Pick<Design, 'id' | 'name' | 'version' | 'updatedAt'>): Promise<void> {
    const { store, newId, notify } = this.context;
    const { id } = seen;
    this.waiting.set(id, undefined);
    await store.change(id, (stored) => {
      if (hasDesign(stored) && this.originOf(stored.design) !== this.originOf(seen)) {
        notify(keptNotice(stored.design));
        return undefined;
      }
      return { id, version: (stored ?? seen).version, unanswered: stored?.unanswered, changeId: newId() };
    });
    if (this.waiting.get(id) === undefined) this.waiting.delete(id);
  }

  private remember(state: Design, origin: string): void {
    this.origins.delete(stateKey(state));
    this.origins.set(stateKey(state), origin);
    if (this.origins.size > REMEMBERED_EDITS) this.origins.delete(this.origins.keys().next().value!);
  }

  private originOf(state: Pick<Design, 'id' | 'updatedAt'>): string {
    return this.origins.get(stateKey(state)) ?? state.updatedAt;
  }
}

const stateKey = ({ id, updatedAt }: Pick<Design, 'id' | 'updatedAt'>): string => `${id} ${updatedAt}`;

export const keptNotice = ({ name }: Design): string => `“${name}” was changed somewhere else, so it was not deleted.`;
