/** Gaps up to this count as closed, and wall ends this near form a corner. */
export const JOIN_MM = 20;
/** Wall ends are whole millimetres, so a point on a slanted line can be this far off it. */
export const ROUNDING_MM = 1.5;
/** Directions whose cross product is under this, about one degree, count as parallel. */
export const PARALLEL_SINE = 0.02;
/** A wall that leaves another at more than this sine, about 10°, stands across it. At less, it continues it. */
export const ACROSS_SINE = 0.17;
/** The walls of two rooms that were measured apart can be up to this sine, about 2°, from parallel and yet be one wall. */
export const ALONGSIDE_SINE = 0.035;
