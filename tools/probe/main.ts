// Reads one JSON question a line and prints one JSON answer a line, from the same functions that the app calls.
import { createInterface } from 'node:readline';
import { medianMs } from '../bench/measure';
import { carry, route, turning } from './checks';
import { length, measure, resize, rooms } from './plan';
import { sceneOf, sight } from './sight';
import { trace } from './trace';
import { walk } from './walk';

type Op = (question: never) => object | Promise<object>;

const OPS: Record<string, Op | undefined> = {
  carry,
  route,
  turning,
  length,
  measure,
  resize,
  rooms,
  sight,
  trace,
  walk,
};
/** Where only a part of an op's work is to be timed. */
const TIMED_PARTS: Record<string, Op | undefined> = { sight: sceneOf };

async function answer(line: string): Promise<object> {
  const question: { op: string; repeat?: number } = JSON.parse(line);
  const op = OPS[question.op];
  if (!op) return { refused: `There is no op called ${question.op}.` };
  const reply = await op(question as never);
  const timed = TIMED_PARTS[question.op] ?? op;
  return question.repeat ? { ...reply, ms: medianMs(() => timed(question as never), question.repeat) } : reply;
}

async function main(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    console.log(JSON.stringify(await answer(line).catch((error: Error) => ({ error: error.message }))));
  }
}

void main();
