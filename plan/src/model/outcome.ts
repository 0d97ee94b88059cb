/** The reason is a whole sentence, ready to show. */
export interface Refusal {
  readonly refused: string;
}

export type Outcome<T> = T | Refusal;

export const refuse = (reason: string): Refusal => ({ refused: reason });

export const isRefusal = (outcome: unknown): outcome is Refusal =>
  typeof outcome === 'object' && outcome !== null && 'refused' in outcome;
