import type { CarriedSize, CarryAnswer, Entrance, Finding } from '@planner/plan/checks';
import { counterpartOf, type WallChanges, wallChanges } from '@planner/plan/drawing';
import type { ClosingError, FloorPlace, OpeningContext, OpeningHeights, WallRun } from '@planner/plan/edits';
import type { Segment } from '@planner/plan/geometry';
import type { Face, FaceEnd, FaceKey } from '@planner/plan/layout';
import type { Solution } from '@planner/plan/measuring';
import type { Design, Draft, Floor, Note, Point, Side, Units } from '@planner/plan/model';
import { isNewerFormat, NEWER_FORMAT } from '@planner/plan/schema';
import { type Storey, storeyOf } from '@planner/plan/storeys';

export type ToolName = 'wall' | 'room' | 'door' | 'window' | 'select';
export type PenMode = 'length' | 'angle' | 'diagonal' | 'bay';

/** What the Wall tool draws. */
export type WallKind = 'full' | 'low' | 'divider';

/** The run of walls that is being drawn. */
export interface Pen {
  readonly run: WallRun;
  /** The direction key that is lit. */
  readonly arrow: Point;
  readonly miss: ClosingError | null;
}

export interface WallSelection {
  readonly kind: 'wall';
  readonly face: FaceKey;
  readonly moving: FaceEnd;
  readonly keep: Side;
  readonly allOutside: boolean;
  readonly showsMore?: boolean;
}

export interface OpeningSelection {
  readonly kind: 'opening';
  readonly id: string;
  /** The side of the wall whose corners it is measured from. */
  readonly side: Side;
  /** Its heights before it last became a window, or stopped being one. */
  readonly former?: OpeningHeights & { readonly isWindow: boolean };
  readonly showsKinds?: boolean;
}

export interface NewRoomSelection {
  readonly kind: 'newRoom';
  /** The stretch of wall to build against. Without one, the room stands free with a corner at `corner`. */
  readonly frontage?: Segment;
  readonly flushWith: FaceEnd;
  readonly corner: Point;
}

export interface ScaleSelection {
  readonly kind: 'scale';
  /** The face to scale by. If absent, it is the longest. */
  readonly face?: FaceKey;
  /** In place of a face: up to two points that have been tapped. */
  readonly points?: readonly Point[];
  /** A typed length that has been questioned once. */
  readonly doubtedMm?: number;
  /** What the step had to adjust to make these floors. */
  readonly report?: { readonly floors: Design['floors']; readonly message: string };
}

export interface RoomSelection {
  readonly kind: 'room';
  /** Any point in the room. */
  readonly point: Point;
}

export interface SlopeSelection {
  readonly kind: 'slope';
  readonly wallId: string;
  readonly side: Side;
}

export interface MeasureRoomSelection {
  readonly kind: 'measureRoom';
  /** The wall that is lit, and the one that came first. */
  readonly face: FaceKey;
  readonly first: FaceKey;
  /** The rooms that this round has been through. */
  readonly passedIds: readonly string[];
}

export interface NextRoomSelection {
  readonly kind: 'nextRoom';
  readonly roomId: string;
  readonly passedIds: readonly string[];
}

export interface SpanEndKey {
  readonly face: FaceKey;
  readonly end?: FaceEnd;
}

export interface SpanSelection {
  readonly kind: 'span';
  /** All that the first tap may have meant, until the second settles it. */
  readonly from: readonly SpanEndKey[];
  readonly to?: SpanEndKey;
}

export interface CheckSelection {
  readonly kind: 'check';
  readonly finding?: Finding;
}

/** Whether an item gets in. The answer holds for as long as the design has these floors. */
export interface CarrySelection {
  readonly kind: 'carry';
  readonly itemId: string;
  readonly floors: Design['floors'];
  readonly size: CarriedSize;
  readonly entrance?: Entrance;
  /** How much of the search is done, from 0 to 1. */
  readonly share: number;
  readonly answer?: CarryAnswer;
}

/** What the panel under the plan is about. Each kind has a panel in `forms/index.ts`. */
export type Selection =
  | WallSelection
  | CheckSelection
  | CarrySelection
  | OpeningSelection
  | NewRoomSelection
  | ScaleSelection
  | RoomSelection
  | MeasureRoomSelection
  | NextRoomSelection
  | SpanSelection
  | SlopeSelection
  | { readonly kind: 'item'; readonly id: string }
  | { readonly kind: 'divider'; readonly id: string }
  | { readonly kind: 'note'; readonly id: string }
  | { readonly kind: 'stair'; readonly id: string }
  | { readonly kind: 'pen'; readonly mode: PenMode };

/** What has been typed into the panel and not yet used. The keypad is up while there is a `fieldKey`. */
export interface KeypadEntry {
  readonly fieldKey: string | null;
  readonly texts: Readonly<Record<string, string>>;
  readonly problem?: string;
}

export type OpenSheet =
  | { kind: 'itemName'; id: string }
  | { kind: 'catalogue' }
  | { kind: 'contents' | 'settings' | 'export' | 'wallKind' }
  | { kind: 'floors'; adding?: FloorPlace }
  | { kind: 'note'; note: Note }
  | { kind: 'roomName' | 'finishes'; point: Point };

export interface UndoStep {
  readonly design: Design;
  readonly floorId: string;
  readonly pen: Pen | null;
  readonly selection: Selection | null;
}

/** What a measurement did besides what was asked. It stays until the next edit, or until it is dismissed. */
export interface SideEffects extends Pick<Solution, 'keepBoth'> {
  readonly messages: readonly string[];
  /** Whether undo would take the first of them back. */
  readonly isOfLastEdit: boolean;
}

export interface EditorState extends UndoStep {
  readonly past: readonly UndoStep[];
  readonly future: readonly UndoStep[];
  /** The units on show. They go into the design with the next edit, or when the Editor is left. */
  readonly units: Units;
  readonly isPro: boolean;
  /** In a design that tries a change: the floors that it is compared with. */
  readonly originalFloors?: readonly Floor[];
  readonly tool: ToolName;
  readonly wallKind: WallKind;
  readonly isSnapping: boolean;
  readonly entry: KeypadEntry;
  readonly sheet: OpenSheet | null;
  /** Lengths that the last edit altered besides the one typed. */
  readonly changed: readonly Face[];
  readonly notice: SideEffects | null;
  readonly showsLooseEnds: boolean;
}

/** What the Editor needs from the app around it. */
export interface Ports {
  /** Answers with the design as it now stands in the library. */
  save(design: Design): Design;
  notify(message: string, type?: 'info' | 'error'): void;
  tick(): void;
  /** If Pro is bought, `onUnlocked` does what was asked for. */
  offerPro(reason: string, onUnlocked?: () => void): void;
}

export const NO_ENTRY: KeypadEntry = { fieldKey: null, texts: {} };
export const NO_PANEL = { selection: null, entry: NO_ENTRY } as const;

export const floorIn = ({ design, floorId }: Pick<UndoStep, 'design' | 'floorId'>): Floor =>
  design.floors.find(({ id }) => id === floorId) ?? design.floors[0];

export const storeyIn = (state: Pick<UndoStep, 'design' | 'floorId'>): Storey => storeyOf(state.design, floorIn(state));

export const wallChangesIn = (state: EditorState): WallChanges | undefined =>
  state.originalFloors && wallChanges(counterpartOf(floorIn(state), state.originalFloors), floorIn(state));

const EXTRA_FLOOR = 'Editing more than one floor needs Pro. You can still view this floor and walk through it.';

/** Why the floor on show cannot be edited, if it cannot. */
export function readOnlyReason(state: EditorState): string | undefined {
  if (isNewerFormat(state.design)) return NEWER_FORMAT;
  return state.isPro || floorIn(state) === state.design.floors[0] ? undefined : EXTRA_FLOOR;
}

export const openingContextOf = ({ design, units }: EditorState): OpeningContext => ({
  ceilingHeightMm: design.ceilingHeightMm,
  units,
});

/** The photo lies under the first floor only. */
export const draftIn = (state: UndoStep): Draft | undefined =>
  floorIn(state) === state.design.floors[0] ? state.design.draft : undefined;

export const visiblePhoto = (state: UndoStep): Draft | undefined =>
  state.design.draft?.hidden ? undefined : draftIn(state);
