import { dequal } from 'dequal';
import type { Storey } from '@planner/plan/storeys';
import { type World, worldOf } from './world';

const contentOf = (storeys: readonly Storey[]): unknown => storeys.map(({ floor, ceilingMm }) => [floor, ceilingMm]);

/** The world on show and, in a design that tries a change, the other version, so that a flip builds nothing twice. */
export class Versions {
  shown: World;
  showsOriginal = false;
  private hidden?: World;

  constructor(storeys: readonly Storey[]) {
    this.shown = worldOf(storeys);
  }

  /** The changed design, also while its original is on show. */
  get changed(): World {
    return (this.showsOriginal && this.hidden) || this.shown;
  }

  shows(storeys: readonly Storey[]): boolean {
    return dequal(contentOf(storeys), contentOf(this.shown.storeys));
  }

  update(storeys: readonly Storey[]): void {
    this.shown = worldOf(storeys, this.shown);
  }

  flipTo(storeys: readonly Storey[]): void {
    [this.shown, this.hidden] = [this.hidden ?? worldOf(storeys), this.shown];
    this.showsOriginal = !this.showsOriginal;
  }

  /** Frees what a renderer holds of them. */
  dispose(): void {
    this.shown.home.dispose();
    this.hidden?.home.dispose();
  }
}
