export interface Range {
  readonly min: number;
  readonly max: number;
}

export const FORMAT_VERSION = 2;

export const WALL_LENGTH_MM: Range = { min: 100, max: 50_000 };
export const WALL_THICKNESS_MM: Range = { min: 50, max: 500 };
export const CEILING_HEIGHT_MM: Range = { min: 2_000, max: 6_000 };
export const OPENING_SIZE_MM: Range = { min: 100, max: 50_000 };
export const ITEM_SIZE_MM: Range = { min: 1, max: 50_000 };
export const LOW_WALL_HEIGHT_MM: Range = { min: 100, max: CEILING_HEIGHT_MM.max };
export const SLAB_MM: Range = { min: 50, max: 2_000 };
export const SLOPE_REACH_MM: Range = { min: 100, max: 50_000 };
export const STAIR_WIDTH_MM: Range = { min: 400, max: 5_000 };
export const STAIR_RUN_MM: Range = { min: 100, max: 20_000 };
export const STAIR_STEPS: Range = { min: 1, max: 50 };
export const STAIR_PIECES: Range = { min: 1, max: 9 };
export const OPENING_CLEARANCE_MM = 50;
export const MAX_COORDINATE_MM = 10_000_000;

export const MAX_NAME_CHARS = 60;
export const MAX_FLOORS = 10;
/** Walls, openings, rooms and items each, on one floor. */
export const MAX_PARTS_PER_FLOOR = 2_000;
/** Places where the walls of one floor pass through each other. A home has a few at most. */
export const MAX_CROSSINGS = 1_000;
export const MAX_MEASUREMENTS_PER_FLOOR = 8_000;
export const MAX_DESIGN_BYTES = 1_500_000;

export const MIN_PASSWORD_CHARS = 8;
export const MAX_PROMPT_CHARS = 300;
export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 64_000_000;
export const IMAGE_LONG_EDGE_PX = 2_048;
export const FREE_AI_RUNS_PER_MONTH = 3;
export const AI_TIME_LIMIT_MS = 60_000;

export const DEFAULT_CEILING_HEIGHT_MM = 2_500;
export const DEFAULT_SLAB_MM = 250;
export const DEFAULT_WALL_THICKNESS_MM = 100;
export const DEFAULT_LOW_WALL_HEIGHT_MM = 1_000;
export const DEFAULT_OPENING_SIZES = {
  door: { widthMm: 800, heightMm: 2_040, sillMm: 0 },
  doorway: { widthMm: 900, heightMm: 2_040, sillMm: 0 },
  window: { widthMm: 1_200, heightMm: 1_200, sillMm: 900 },
} as const;

export const isWithin = (value: number, { min, max }: Range): boolean => value >= min && value <= max;
