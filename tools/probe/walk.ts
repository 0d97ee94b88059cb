import { deriveLayout } from '@planner/plan/layout';
import type { Floor } from '@planner/plan/model';
import { nearestFreePoint, obstaclesOf, stepWalker } from '@planner/plan/walking';

interface Question {
  floor: Floor;
  from: [x: number, y: number];
  moves: { stick: [dx: number, dy: number]; seconds: number; fps: number }[];
}

export function walk({ floor, from, moves }: Question): object {
  const obstacles = obstaclesOf(deriveLayout(floor));
  let position = nearestFreePoint(obstacles, { x: from[0], y: from[1] });
  for (const { stick, seconds, fps } of moves) {
    for (let frame = 0; frame < seconds * fps; frame++) {
      position = stepWalker(
        obstacles,
        position,
        { x: stick[0], y: stick[1] },
        Math.min(1 / fps, seconds - frame / fps),
      );
    }
  }
  return { x: position.x, y: position.y };
}
