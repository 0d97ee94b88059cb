import { settled } from '../layout';
import { emptyFloor, type Floor, type PlacedItem } from '../model';
import { FACING, inner, item, opening, outer, room } from './parts';

function furniture(): PlacedItem[] {
  const livingRoom = [
    item('rug', 1900, 1750, FACING.right, { widthMm: 2500, depthMm: 1900 }),
    item('sofa-3', 480, 1750, FACING.right),
    item('coffee-table', 1750, 1750, FACING.right),
    item('armchair', 2750, 650, 35),
    item('floor-lamp', 300, 330),
    item('tv-stand', 1700, 4180, FACING.up),
    item('plant', 350, 4050),
    item('dining-table', 5150, 1250, FACING.left, { widthMm: 1400, depthMm: 850 }),
    ...[900, 1600].flatMap((y) => [item('chair', 4620, y, FACING.right), item('chair', 5680, y, FACING.left)]),
    item('pendant', 5150, 1250, 0, { heightMm: 750 }),
  ];
  const kitchen = [
    item('kitchen-unit', 7100, 500, FACING.left, { widthMm: 1000 }),
    item('kitchen-sink', 7100, 1400, FACING.left),
    item('kitchen-unit', 7100, 2100, FACING.left),
    item('cooker', 7100, 2700, FACING.left),
    item('kitchen-unit', 7100, 3375, FACING.left, { widthMm: 750 }),
    item('fridge', 7075, 4080, FACING.left),
    item('bookcase', 5600, 4240, FACING.up, { widthMm: 1200 }),
  ];
  const bedroom = [
    item('bed-double', 1010, 7300, FACING.right),
    ...[6330, 8270].map((y) => item('bedside-table', 210, y, FACING.right)),
    item('wardrobe', 950, 4810, FACING.down, { widthMm: 1800 }),
    item('drawers', 2860, 7600, FACING.left),
    item('pendant', 1550, 6800),
  ];
  const bathroom = [
    item('bath', 7025, 5400, FACING.left, { widthMm: 1800 }),
    item('wc', 6200, 4840),
    item('basin', 5400, 4715),
  ];
  const study = [
    item('desk', 5700, 8890, FACING.up),
    item('chair', 5700, 8450),
    item('bed-single', 6940, 8190, FACING.up),
    item('bookcase', 6700, 6560),
  ];
  return [...livingRoom, ...kitchen, ...bedroom, ...bathroom, ...study, item('plant', 3480, 7700)];
}

/** A furnished two-bedroom flat, 7.4 by 9.2 m inside, with fresh ids and nothing that needs a subscription. */
export function sampleFloor(): Floor {
  const top = outer(0, 0, 7400, 0);
  const right = outer(7400, 0, 7400, 9200);
  const bottom = outer(7400, 9200, 0, 9200);
  const left = outer(0, 9200, 0, 0);
  const spine = inner(0, 4450, 7400, 4450);
  const hallLeft = inner(3150, 4450, 3150, 9200);
  const hallRight = inner(4650, 4450, 4650, 9200);
  const tall = { widthMm: 1800, sillMm: 450, heightMm: 1750 };
  return settled({
    ...emptyFloor(),
    walls: [top, right, bottom, left, spine, hallLeft, hallRight, inner(4650, 6350, 7400, 6350)],
    openings: [
      opening('window', top, 900, tall),
      opening('window', top, 4250, tall),
      opening('window', right, 800, { sillMm: 1100, heightMm: 1100 }),
      opening('window', right, 5000, { widthMm: 800, sillMm: 1300, heightMm: 800 }),
      opening('window', bottom, 1100),
      opening('door', bottom, 3050, { widthMm: 900, hinge: 'start', swing: 'right' }),
      opening('window', bottom, 5000, { widthMm: 1500 }),
      opening('doorway', spine, 3350, { widthMm: 1100 }),
      opening('door', hallLeft, 300, { hinge: 'start', swing: 'right' }),
      opening('door', hallRight, 900, { hinge: 'end', swing: 'left' }),
      opening('door', hallRight, 2150, { hinge: 'start', swing: 'left' }),
    ],
    rooms: [
      room('Living room', 3700, 2800),
      room('Bedroom', 1900, 5900),
      room('Hall', 3900, 6400),
      room('Bathroom', 5800, 5700),
      room('Study', 5700, 7500),
    ],
    items: furniture(),
  });
}
