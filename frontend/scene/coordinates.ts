import { Vector3 } from 'three';
import type { Point3 } from '@planner/plan/walking';
import { METRES_PER_MM } from './MeshBuilder';

export const toWorld = ({ x, y, heightMm }: Point3): Vector3 =>
  new Vector3(x, heightMm, y).multiplyScalar(METRES_PER_MM);

export const toPoint3 = ({ x, y, z }: Vector3, scale = 1 / METRES_PER_MM): Point3 => ({
  x: x * scale,
  y: z * scale,
  heightMm: y * scale,
});
