import { cameraFitting, frameOfSize, labelsOf, letteringOf, pictureOf } from '@planner/plan/drawing';
import { storeyAlone } from '@planner/plan/storeys';
import { distance } from '@planner/plan/geometry';
import { facesOf, layoutOf, settled } from '@planner/plan/layout';
import { type Floor, isRefusal, newDesign, type Outcome } from '@planner/plan/model';
import { measure, moveWall, type Reading } from '@planner/plan/measuring';
import { sampleFloor } from '@planner/plan/sample';
import { parseDesign } from '@planner/plan/schema';
import { formatArea, formatLength, parseLength } from '@planner/plan/units';
import { extentOf, type Position, startPose } from '@planner/plan/walking';
import { homeOf, lowestFloorOf, walk } from '../../plan/tests/walks';
import { floorOf, gridOfRooms, LIVING_ROOM, loop, turnedBy, wallBetween } from '../../plan/tests/floors';
import { say } from './say';

const areas = (floor: Outcome<Floor>): unknown =>
  isRefusal(floor) ? floor : layoutOf(floor).spaces.map(({ areaMm2 }) => formatArea(areaMm2, 'metric'));

for (const text of ['3,65', '3 650 mm', '12’ 6½”', '12 ft 6 1/2 in', '３ｍ', '1e9', '-3']) {
  const mm = parseLength(text, 'm');
  say('length', isRefusal(mm) ? mm : [mm, formatLength(mm, 'metric'), formatLength(mm, 'imperial')]);
}

const FLOORS: Record<string, Floor> = {
  sample: sampleFloor(),
  grid: gridOfRooms(6, 6),
  slanted: floorOf(loop(LIVING_ROOM.map(turnedBy(17)))),
  // Far enough apart that Clipper needs BigInt.
  spread: floorOf([
    ...loop(LIVING_ROOM.map(([x, y]) => turnedBy(33)([x + 9e6, y]))),
    wallBetween([-9e6, -9e6], [-9e6 + 900, -9e6 + 700]),
  ]),
};

for (const [name, drawn] of Object.entries(FLOORS)) {
  const floor = settled(drawn);
  const layout = layoutOf(floor);
  const { id } = floor.walls[0];
  say(`${name} rooms`, layout.spaces);
  say(
    `${name} lengths`,
    facesOf(layout).map(({ lengthMm }) => lengthMm),
  );
  const dragged = moveWall(floor, id, 150, 'metric');
  say(`${name} drag`, areas(isRefusal(dragged) ? dragged : dragged.finish()));
  // Opposite lengths that differ make the solver tilt walls.
  const faces = facesOf(layout).slice(0, 4);
  const readings: Reading[][] = [
    [{ kind: 'length', face: faces[0], mm: 5103 }],
    [{ kind: 'thickness', wallId: id, mm: 300, keep: 'right' }],
    faces.map((face, i) => ({ kind: 'length', face, mm: face.lengthMm + 9 * i })),
    [
      {
        kind: 'diagonal',
        from: faces[0].from,
        to: faces[1].to,
        mm: Math.round(distance(faces[0].from, faces[1].to)) + 40,
      },
    ],
  ];
  for (const typed of readings) {
    const solution = measure(floor, typed, 'metric');
    say(`${name} solve`, isRefusal(solution) ? solution : [areas(solution.floor), solution.gaveWay.length]);
  }
  say(`${name} is valid`, !isRefusal(parseDesign(newDesign({ ownerId: id, name, units: 'metric', floors: [floor] }))));

  const frame = frameOfSize(390, 700, 30);
  const { words } = letteringOf(
    labelsOf(floor, { camera: cameraFitting(extentOf(layout), frame), frame, units: 'imperial' }),
  );
  say(`${name} drawing`, [pictureOf(storeyAlone(floor)).length, words]);

  const home = homeOf(floor);
  let at: Position = startPose(lowestFloorOf(home));
  for (const stick of [
    { x: 1, y: 0.3 },
    { x: -0.4, y: 1 },
    { x: -1, y: -0.6 },
  ]) {
    at = walk(home, at, stick, 3);
    say(`${name} walk`, [at.x, at.y]);
  }
}
