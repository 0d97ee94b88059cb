/** A line of text that is pinned to a point of the plan. */
export interface Note {
  readonly id: string;
  readonly x: number;
  readonly y: number;
  readonly text: string;
}

export const MAX_NOTE_CHARS = 120;

declare module './types' {
  interface Floor {
    readonly notes?: readonly Note[];
  }
}
