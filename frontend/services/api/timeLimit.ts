export const TIME_LIMIT_MS = 30_000;
/** 128 kbit/s: one bar of signal, or a data plan that has been slowed. */
const SLOWEST_BYTES_PER_MS = 16;
/** Node's server waits no longer for a request to arrive. */
const LONGEST_MS = 300_000;

export const uploadTimeLimitMs = (bytes: number): number =>
  Math.min(LONGEST_MS, TIME_LIMIT_MS + Math.ceil(bytes / SLOWEST_BYTES_PER_MS));
