import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { WorkThread } from '../../src/imaging/thread';

// A worker that counts in shared memory for ever, dies or answers, as it is told.
const folder = mkdtempSync(join(tmpdir(), 'planner-thread-'));
const workerFile = join(folder, 'worker.js');
writeFileSync(
  workerFile,
  `const { parentPort } = require('node:worker_threads');
  parentPort.on('message', ({ input }) => {
    if (input === 'die') throw new Error('Out of memory');
    while (input instanceof Int32Array) Atomics.add(input, 0, 1);
    parentPort.postMessage({ result: input });
  });`,
);

let thread;
beforeEach(() => (thread = new WorkThread(workerFile)));
afterEach(() => thread.close());
afterAll(() => rmSync(folder, { recursive: true }));

const run = (input, signal = new AbortController().signal) => thread.run('tracePlan', input, signal);

async function endlessJob() {
  const counter = new Int32Array(new SharedArrayBuffer(4));
  const stop = new AbortController();
  const outcome = run(counter, stop.signal).catch(() => 'stopped');
  while (Atomics.load(counter, 0) === 0) await setTimeout(5);
  return { counter, stop, outcome };
}

test('an aborted job stops computing, and the next one is answered', async () => {
  const { counter, stop, outcome } = await endlessJob();
  const next = run('next');
  stop.abort();
  expect(await Promise.all([outcome, next])).toEqual(['stopped', 'next']);
  // The old thread ends in its own time. If it never did, this would time out.
  let count;
  while (count !== Atomics.load(counter, 0)) {
    count = Atomics.load(counter, 0);
    await setTimeout(200);
  }
});

test('work beyond a short queue is turned away, and an aborted job gives up its place', async () => {
  const { stop } = await endlessJob();
  const leaving = new AbortController();
  const left = run('leaves', leaving.signal);
  const waiting = [1, 2, 3].map((input) => run(input));
  await expect(run('extra')).rejects.toMatchObject({ fault: 'busy' });
  leaving.abort();
  await expect(left).rejects.toMatchObject({ name: 'AbortError' });
  waiting.push(run(4));
  stop.abort();
  expect(await Promise.all(waiting)).toEqual([1, 2, 3, 4]);
});

test('a job that kills the thread fails alone', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await expect(run('die')).rejects.toMatchObject({ message: 'Out of memory' });
  expect(await run('next')).toBe('next');
  logged.mockRestore();
});
