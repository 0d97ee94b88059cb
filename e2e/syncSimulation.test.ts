import { simulate } from './support/simulation';

const SEED_COUNT = Number(process.env.SYNC_SEEDS ?? 60);
const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const TIME_LIMIT_MS = 60_000 + SEED_COUNT * 1_000;

test(
  'Whatever is lost, late or restarted, the devices end up the same and every stored edit survives',
  async () => {
    let copies = 0;
    for (const seed of seeds) {
      const { onServer, onDevices, lost, copyCount } = await simulate(seed);
      expect({ seed, lost }).toEqual({ seed, lost: [] });
      for (const designs of onDevices) expect({ seed, designs }).toEqual({ seed, designs: onServer });
      copies += copyCount;
    }
    // Without conflicts the run would show nothing.
    expect(copies).toBeGreaterThan(SEED_COUNT);
  },
  TIME_LIMIT_MS,
);

test(
  'A device that is the only one editing never conflicts with itself',
  async () => {
    for (const seed of seeds) {
      const { lost, copyCount } = await simulate(seed, { oneWriter: true, relabels: false });
      expect({ seed, lost, copyCount }).toEqual({ seed, lost: [], copyCount: 0 });
    }
  },
  TIME_LIMIT_MS,
);

test(
  'Renames and changes of units on other devices lose no drawing, and seldom make a copy',
  async () => {
    let copies = 0;
    for (const seed of seeds) {
      const { onServer, onDevices, lost, copyCount } = await simulate(seed, { oneWriter: true });
      expect({ seed, lost }).toEqual({ seed, lost: [] });
      copies += copyCount;
      for (const designs of onDevices) expect({ seed, designs }).toEqual({ seed, designs: onServer });
    }
    // A copy is still made when a rename lands on an upload whose reply was lost, or in the middle of a gesture.
    expect(copies).toBeLessThan(SEED_COUNT / 5);
  },
  TIME_LIMIT_MS,
);
