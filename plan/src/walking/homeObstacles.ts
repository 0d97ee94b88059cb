import type { Ring } from '../geometry';
import type { Storey } from '../storeys';
import { canClimb, type Obstacles, obstaclesOf } from './obstacles';
import { type Stairway, stairwayOf } from './stairways';
import { ON_FOOT, type Walker } from './walkers';

/** What one walker bumps into in a whole home. */
export interface HomeObstacles {
  readonly storeys: readonly Storey[];
  readonly walker: Walker;
  /** Floors that a stair joins are ready from the start, so that climbing builds nothing. Others are built when asked for. */
  readonly onFloor: (floorId: string) => Obstacles;
  readonly stairways: readonly Stairway[];
}

/** The storey that the ground is level with. */
export const groundStoreyOf = (storeys: readonly Storey[]): Storey =>
  storeys.find(({ floor }) => floor.level >= 0) ?? storeys[storeys.length - 1];

/** A basement has only its own floor. Above ground there is also the roof of the storey below. */
function supportsOf(storeys: readonly Storey[], storey: Storey): Ring[] {
  const ground = groundStoreyOf(storeys);
  if (storey === ground) return [];
  const index = storeys.indexOf(storey);
  const carriers = storey.elevationMm > ground.elevationMm ? [storey, storeys[index - 1]] : [storey];
  return carriers.flatMap(({ layout }) => (layout.spaces.length > 0 ? layout.outsides : []));
}

export function homeObstaclesOf(storeys: readonly Storey[], walker = ON_FOOT): HomeObstacles {
  const built = new Map<string, Obstacles>();
  function onFloor(floorId: string): Obstacles {
    const known = built.get(floorId);
    if (known) return known;
    const storey = storeys.find(({ floor }) => floor.id === floorId) ?? groundStoreyOf(storeys);
    return built.set(floorId, obstaclesOf(storey, walker, supportsOf(storeys, storey))).get(floorId)!;
  }
  const stairways = storeys.flatMap((storey, i) =>
    (canClimb(walker, storey) ? storey.staircases : []).map((staircase) =>
      stairwayOf(staircase, onFloor(storey.floor.id), onFloor(storeys[i + 1].floor.id)),
    ),
  );
  return { storeys, walker, onFloor, stairways };
}
