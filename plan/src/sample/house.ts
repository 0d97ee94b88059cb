import { settled } from '../layout';
import { emptyFloor, type Floor, newId, type Slope, type Stair, type StairPiece, type Wall } from '../model';
import { FACING, inner, item, opening, outer, room } from './parts';

const WIDTH_MM = 5800;
const DEPTH_MM = 8600;
const HIGH_WINDOW = { sillMm: 1100, heightMm: 1100 };
const TALL_WINDOW = { sillMm: 600, heightMm: 1600 };

/** Outside walls round these corners, clockwise. */
const shell = (...corners: (readonly [x: number, y: number])[]): Wall[] =>
  corners.map(([x, y], i) => outer(x, y, ...corners[(i + 1) % corners.length]));

/** Both stairs climb along the left wall, one over the other. */
const stair = (...pieces: StairPiece[]): Stair => ({
  id: newId(),
  x: 450,
  y: 7200,
  rotationDeg: 0,
  widthMm: 900,
  pieces,
});

function groundFloor(): Floor {
  const outside = shell(
    [0, 0],
    [WIDTH_MM, 0],
    [WIDTH_MM, DEPTH_MM],
    [5000, DEPTH_MM],
    [4500, 9300],
    [3300, 9300],
    [2800, DEPTH_MM],
    [0, DEPTH_MM],
  );
  const [back, right, , bayRight, bay, bayLeft, front] = outside;
  const spine = inner(2000, 2900, 2000, DEPTH_MM);
  const hallEnd = inner(0, 2900, 2000, 2900);
  const middle = inner(2000, 4100, WIDTH_MM, 4100);
  const chimneyBreast = [
    inner(WIDTH_MM, 5700, 5500, 5700),
    inner(5500, 5700, 5500, 7000),
    inner(5500, 7000, WIDTH_MM, 7000),
  ];
  const kitchen = [
    item('kitchen-unit', 300, 450, FACING.right, { widthMm: 900 }),
    item('cooker', 300, 1200, FACING.right),
    item('kitchen-unit', 300, 1875, FACING.right, { widthMm: 750 }),
    item('fridge', 325, 2550, FACING.right),
    item('kitchen-unit', 900, 300),
    item('kitchen-sink', 1600, 300),
    item('kitchen-unit', 2300, 300),
    item('dining-table', 4100, 2000),
    ...[3700, 4500].flatMap((x) => [item('chair', x, 1450), item('chair', x, 2550, FACING.up)]),
    item('pendant', 4100, 2000, 0, { heightMm: 750 }),
    item('plant', 5500, 3750),
  ];
  const livingRoom = [
    item('rug', 3900, 6300, FACING.right, { widthMm: 2400, depthMm: 1800 }),
    item('sofa-3', 2500, 6250, FACING.right),
    item('coffee-table', 3900, 6300, FACING.right),
    item('tv-stand', 5600, 4900, FACING.left),
    item('bookcase', 5650, 7820, FACING.left, { widthMm: 1200 }),
    item('armchair', 3900, 8650, FACING.up),
    item('floor-lamp', 2280, 4900),
  ];
  return settled({
    ...emptyFloor(),
    walls: [...outside, spine, hallEnd, middle, ...chimneyBreast],
    openings: [
      opening('door', front, 1200, { widthMm: 900, hinge: 'end', swing: 'right' }),
      ...[bayRight, bayLeft].map((wall) => opening('window', wall, 130, { ...TALL_WINDOW, widthMm: 600 })),
      opening('window', bay, 100, { ...TALL_WINDOW, widthMm: 1000 }),
      opening('window', back, 1000, HIGH_WINDOW),
      opening('door', back, 3200, { widthMm: 1800, heightMm: 2200, swing: 'left' }),
      opening('window', right, 1400),
      opening('door', hallEnd, 1050, { doorKind: 'sliding', hinge: 'start', swing: 'right' }),
      opening('door', spine, 4650, { hinge: 'end', swing: 'left' }),
      opening('door', middle, 900, { widthMm: 1400, swing: 'left' }),
    ],
    rooms: [
      room('Kitchen and dining', 2500, 1700),
      { ...room('Living room', 3900, 5000), wallColour: 'sage' },
      { ...room('Hall', 1400, 7600), floorFinish: 'tiles' },
    ],
    items: [...kitchen, ...livingRoom, item('drawers', 480, 3240)],
    stairs: [stair({ kind: 'flight', runMm: 3250, steps: 14 })],
  });
}

function firstFloor(): Floor {
  const outside = shell([0, 0], [WIDTH_MM, 0], [WIDTH_MM, DEPTH_MM], [0, DEPTH_MM]);
  const [back, , front, left] = outside;
  const spine = inner(2000, 0, 2000, DEPTH_MM);
  const landingEnd = inner(0, 2900, 2000, 2900);
  return settled({
    ...emptyFloor('First floor', 1),
    walls: [...outside, spine, landingEnd, inner(2000, 4100, WIDTH_MM, 4100)],
    openings: [
      opening('window', back, 550, { widthMm: 900, sillMm: 1300, heightMm: 900 }),
      opening('window', back, 3200, { widthMm: 1500 }),
      opening('window', front, 1000, { widthMm: 1800 }),
      opening('window', front, 4200, { widthMm: 900 }),
      opening('window', left, 4850, { widthMm: 600 }),
      opening('door', landingEnd, 1050, { hinge: 'end', swing: 'left' }),
      opening('door', spine, 3100, { hinge: 'end', swing: 'left' }),
      opening('door', spine, 7550, { hinge: 'end', swing: 'left' }),
    ],
    rooms: [
      room('Bathroom', 1100, 1500),
      { ...room('Back bedroom', 3700, 2400), floorFinish: 'carpet', wallColour: 'blush' },
      { ...room('Main bedroom', 3200, 6300), floorFinish: 'carpet' },
      room('Landing', 1400, 7800),
    ],
    items: [
      item('bath', 975, 375, FACING.down, { widthMm: 1950 }),
      item('wc', 340, 1300, FACING.right),
      item('basin', 215, 2150, FACING.right),
      item('bed-single', 5350, 1000),
      item('bedside-table', 4650, 200),
      item('desk', 2350, 900, FACING.right),
      item('chair', 2750, 900, FACING.left),
      item('wardrobe', 5100, 3750, FACING.up),
      item('rug', 4000, 2100),
      item('bed-double', 4800, 6700, FACING.left),
      ...[5730, 7670].map((y) => item('bedside-table', 5600, y, FACING.left)),
      item('wardrobe', 3250, 4450, FACING.down, { widthMm: 2400 }),
      item('drawers', 2275, 6500, FACING.right),
      item('pendant', 3900, 6500),
      item('plant', 300, 8300),
    ],
    stairs: [
      stair(
        { kind: 'flight', runMm: 2320, steps: 10 },
        { kind: 'right', steps: 3 },
        { kind: 'flight', runMm: 240, steps: 1 },
      ),
    ],
  });
}

function loft(): Floor {
  const walls = shell(
    [0, 900],
    [2600, 900],
    [2600, 0],
    [4600, 0],
    [4600, 900],
    [WIDTH_MM, 900],
    [WIDTH_MM, 7700],
    [0, 7700],
  );
  const [backLeft, , dormer, , backRight, right, front, left] = walls;
  const slope = ({ id }: Wall): Slope => ({ id: newId(), wallId: id, side: 'right', lowMm: 1000, reachMm: 2200 });
  return settled({
    ...emptyFloor('Loft', 2),
    ceilingHeightMm: 2400,
    walls,
    slopes: [backLeft, backRight, front].map(slope),
    openings: [
      opening('window', dormer, 250, { widthMm: 1500 }),
      opening('window', right, 2700, { widthMm: 1400 }),
      opening('window', left, 3000, { widthMm: 800 }),
    ],
    rooms: [{ ...room('Studio', 3400, 3600), wallColour: 'white' }],
    items: [
      item('desk', 3600, 300, FACING.down, { widthMm: 1600 }),
      item('chair', 3600, 750, FACING.up),
      item('drawers', 1300, 1125, FACING.down, { widthMm: 1600 }),
      item('rug', 3700, 5400, 0, { widthMm: 2600, depthMm: 1900 }),
      item('sofa-3', 3700, 6800, FACING.up),
      item('coffee-table', 3700, 5550),
      item('armchair', 5200, 5300, FACING.left),
      item('plant', 5480, 3100),
    ],
  });
}

/** A furnished house, 5.8 by 8.6 m inside, with two floors and a loft, and fresh ids. It suits a ceiling of 2.5 m. */
export const sampleHouseFloors = (): Floor[] => [groundFloor(), firstFloor(), loft()];
