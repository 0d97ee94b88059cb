import { sampleHouseFloors } from '@planner/plan/sample';
import { storeysOf } from '@planner/plan/storeys';
import { ItemMover } from '@/viewer/ItemMover';
import { TouchInput } from '@/viewer/TouchInput';
import { ViewerSession } from '@/viewer/ViewerSession';
import { runFrames } from './engine';
import { say } from './say';

const floors = sampleHouseFloors();
const session = new ViewerSession({
  key: 'sample',
  storeys: storeysOf({ floors, ceilingHeightMm: 2_500 }),
  floorId: floors[1].id,
  units: 'metric',
  viewport: { widthPt: 390, heightPt: 844 },
  reducesMotion: false,
  onBump: () => undefined,
});
const input = new TouchInput(session, () => undefined, new ItemMover(session, undefined, () => undefined));
session.setShown(true);

function drag(x: number, y: number, byX: number, byY: number): void {
  input.down(0, { x, y });
  input.move(0, { x: x + byX, y: y + byY });
  runFrames(60);
  input.up(0);
  runFrames(60);
  say('viewer camera', session.camera.matrixWorld.elements);
}

drag(200, 400, 60, 20);
session.setMode('walk');
drag(100, 600, 10, -60);
drag(300, 500, 70, 10);
session.setTaping(true);
session.tapeTo({ x: 100, y: 500 });
session.tapeTo({ x: 300, y: 450 });
say('viewer readings', session.readings.getState());
