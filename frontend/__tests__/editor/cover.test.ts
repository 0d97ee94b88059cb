import { setCover } from '@/editor/cover';
import { moveView } from '@/editor/viewport';
import { driverWithRoom } from './driver';

const DOCK = { topPx: 52, bottomPx: 112 };

function fittedOnSmallPhone() {
  const driver = driverWithRoom().use('select');
  const { editor } = driver;
  editor.viewport.setState({ widthPx: 320, heightPx: 510 });
  setCover(editor, DOCK);
  return { driver, editor, camera: () => editor.viewport.getState().camera };
}

test('a plan that was fitted above a notice grows when the notice closes', () => {
  const { driver, editor, camera } = fittedOnSmallPhone();
  const full = camera();
  setCover(editor, { bottomPx: 260 });
  expect(camera().pxPerMm).toBeLessThan(full.pxPerMm);
  driver.tap([-3000, -3000]);
  setCover(editor, DOCK);
  expect(camera()).toEqual(full);
});

test('a fitted plan keeps its size under a panel, and is whole again after the panel has enlarged it', () => {
  const { driver, editor, camera } = fittedOnSmallPhone();
  const before = camera();
  driver.tapLength('4.00 m');
  setCover(editor, { bottomPx: 330 });
  driver.type('7');
  expect(camera()).toBe(before);
  editor.closePanel();
  setCover(editor, DOCK);
  const across = driver.layout.outsides[0].map(({ x, y }) => driver.pixel([x, y]).x);
  expect([Math.min(...across) > 0, Math.max(...across) < 320]).toEqual([true, true]);
});

test('a view that the user chose is left alone', () => {
  const { editor, camera } = fittedOnSmallPhone();
  setCover(editor, { bottomPx: 260 });
  moveView(editor.viewport, { x: 100, y: 100 }, { x: 150, y: 100 }, 2);
  const chosen = camera();
  setCover(editor, DOCK);
  expect(camera()).toBe(chosen);
});
