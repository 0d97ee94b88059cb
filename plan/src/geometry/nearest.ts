/** The candidate with the least distance, if that is within reach. */
export function nearest<T>(candidates: Iterable<T>, distanceMm: (one: T) => number, reachMm = Infinity): T | undefined {
  let best: T | undefined;
  let bestMm = Infinity;
  for (const candidate of candidates) {
    const mm = distanceMm(candidate);
    if (mm < bestMm && mm <= reachMm) {
      best = candidate;
      bestMm = mm;
    }
  }
  return best;
}
