import { toPlan } from '@planner/plan/drawing';
import { frameOf, headingDeg } from '@planner/plan/geometry';
import { NOT_CLOSED } from '@planner/plan/layout';
import { warningsOf } from '@/editor/overlay';
import { clearFrame, moveView, redrawView, reveal, undoReveal } from '@/editor/viewport';
import { floorOf, rectangle, wallBetween } from '../../../plan/tests/floors';
import { EditorDriver, driverWithRoom } from './driver';

describe('fingers', () => {
  test('a stroke shows its length and angle, and stores nothing until it lifts', () => {
    const driver = new EditorDriver().hold([0, 0], [1490, -880]);
    expect(driver.preview?.readout).toBe('1.75 m · 30°');
    expect(driver.saves).toEqual([]);
    driver.gestures.up(0);
    expect([driver.preview, driver.saves.length, driver.state.past.length]).toEqual([null, 1, 1]);
  });

  test.each([
    ['a second finger', (driver: EditorDriver) => (driver.gestures.down(1, { x: 9, y: 9 }), driver.gestures.up(1))],
    ['Esc', (driver: EditorDriver) => driver.press('Escape')],
    ['the system', (driver: EditorDriver) => driver.gestures.lose()],
  ])('%s cancels a stroke of any tool', (_, cancel) => {
    for (const [tool, start] of [
      ['wall', [1000, 1000]],
      ['select', [1000, -50]],
      ['select', [0, 0]],
    ] as const) {
      const driver = driverWithRoom().use(tool);
      const { design } = driver.state;
      driver.hold(start, [1800, 1500]);
      expect(driver.preview).not.toBeNull();
      cancel(driver);
      driver.gestures.move(0, driver.pixel([2000, 2000]));
      driver.gestures.up(0);
      expect(driver.preview).toBeNull();
      expect(driver.state.design).toBe(design);
    }
  });

  test('a drag is dropped if the plan was undone under it', () => {
    const driver = driverWithRoom().use('select').hold([1000, -50], [1000, -550]).press('z', { command: true });
    driver.gestures.up(0);
    expect(driver.floor.walls).toHaveLength(3);
  });

  test('two fingers keep what they hold under them, and the picture is drawn again only at rest', () => {
    const { gestures, editor, state } = driverWithRoom();
    const view = () => editor.viewport.getState();
    const { drawn } = view();
    const held = toPlan(drawn, { x: 100, y: 100 });
    gestures.down(0, { x: 100, y: 100 });
    gestures.down(1, { x: 200, y: 100 });
    gestures.move(1, { x: 260, y: 100 });
    gestures.move(0, { x: 110, y: 100 });
    expect(view().camera.pxPerMm).toBeCloseTo(drawn.pxPerMm * 1.5);
    expect(toPlan(view().camera, { x: 110, y: 100 }).x).toBeCloseTo(held.x);
    expect(view().drawn).toBe(drawn);
    gestures.up(0);
    gestures.up(1);
    expect(view().drawn).toBe(view().camera);
    expect(editor.getState()).toBe(state);
  });

  test('the plan goes back to where it was once the panel that pushed it has closed', () => {
    const driver = driverWithRoom().use('select').tap([1000, 3050]);
    const { viewport } = driver.editor;
    const docked = { topPx: 52, rightPx: 0, bottomPx: 100 };
    viewport.setState({ widthPx: 390, heightPx: 780, cover: docked });
    driver.editor.zoomToFit();
    const { camera } = viewport.getState();
    const extent = { minX: 1000, minY: 2900, maxX: 2000, maxY: 3000 };
    viewport.setState({ cover: { ...docked, bottomPx: 500 } });
    reveal(viewport, extent);
    expect(driver.pixel([0, 0]).y).toBeLessThan(docked.topPx);
    viewport.setState({ cover: docked });
    undoReveal(viewport, extent);
    expect(viewport.getState().camera).toEqual(camera);
  });

  test('a selection that the panel would hide is brought above it, and the zoom comes back when there is room', () => {
    const driver = driverWithRoom().use('select').tap([1000, 3050]);
    const { viewport } = driver.editor;
    viewport.setState({ widthPx: 390, heightPx: 780, cover: { topPx: 52, rightPx: 0, bottomPx: 400 } });
    reveal(viewport, driver.form!.extent);
    const frame = clearFrame(viewport.getState());
    for (const { x, y } of [driver.pixel([0, 3000]), driver.pixel([4000, 3100])]) {
      expect(x > frame.minX && x < frame.maxX && y > frame.minY && y < frame.maxY).toBe(true);
    }
    viewport.setState({ cover: { topPx: 52, rightPx: 0, bottomPx: 700 } });
    const { pxPerMm } = viewport.getState().camera;
    reveal(viewport, { minX: 0, minY: 0, maxX: 1000, maxY: 1000 });
    expect(viewport.getState().camera.pxPerMm).toBeLessThan(pxPerMm);
    viewport.setState({ cover: { topPx: 52, rightPx: 0, bottomPx: 100 } });
    reveal(viewport, { minX: 0, minY: 0, maxX: 1000, maxY: 1000 });
    expect(viewport.getState().camera.pxPerMm).toBe(viewport.getState().chosenPxPerMm);
  });
});

describe('snapping', () => {
  const withWall = () => new EditorDriver(floorOf([wallBetween([1007, 1003], [4007, 1003])])).use('wall');
  const lastWall = (driver: EditorDriver) => frameOf(driver.floor.walls.at(-1)!);

  test('an end joins a corner within 150 mm at the starting zoom, with one tick', () => {
    const driver = withWall().drag([4500, 3000], [4130, 1003], [4140, 1003]);
    expect([lastWall(driver).to, driver.ticks]).toEqual([{ x: 4007, y: 1003 }, 1]);
    expect(lastWall(withWall().drag([4500, 3000], [4170, 1003])).to.x).not.toBe(4007);
  });

  test('the radius is fixed on screen', () => {
    const driver = withWall();
    moveView(driver.editor.viewport, { x: 0, y: 0 }, { x: 0, y: 0 }, 4);
    redrawView(driver.editor.viewport);
    expect(lastWall(driver.drag([4100, 3000], [4100, 1003])).to.x).toBe(4100);
  });

  test('an end stops on the wall that it meets, at a snapped angle', () => {
    expect(lastWall(withWall().drag([2000, 3000], [2060, 1120]))).toMatchObject({ to: { x: 2000, y: 1003 } });
  });

  test('an end comes into line with a corner, and a guide shows which', () => {
    const driver = withWall().hold([2000, 3000], [3900, 3050]);
    expect(driver.preview?.guides).toMatchObject([{ from: { x: 4007, y: 1003 } }]);
    driver.gestures.up(0);
    expect(lastWall(driver).to).toEqual({ x: 4007, y: 3000 });
  });

  test('angles snap relative to the wall being left', () => {
    const driver = new EditorDriver(floorOf([wallBetween([0, 0], [3000, 368])]))
      .use('wall')
      .drag([3000, 368], [2730, 2400]);
    expect(headingDeg(lastWall(driver).along)).toBeCloseTo(97, 1);
  });

  test('with the switch off, angles and lengths are free and ends still join', () => {
    const driver = withWall();
    driver.editor.toggleSnapping();
    expect(lastWall(driver.drag([4050, 1020], [4213, 2987]))).toMatchObject({
      from: { x: 4007, y: 1003 },
      to: { x: 4213, y: 2987 },
    });
  });

  test('a dragged wall in feet comes out in whole inches', () => {
    expect(new EditorDriver(undefined, { units: 'imperial' }).drag([0, 0], [3664, 30]).lengthsMm).toEqual([3658]);
  });
});

describe('changing walls', () => {
  const divided = () => driverWithRoom().drag([1500, -20], [1500, 3020]).use('select');

  test('the distance to a partition moves the partition, and the other lengths that change are highlighted', () => {
    const driver = divided().tapLength('2.45 m').type('2');
    expect(driver.lengthsMm).toEqual([1900, 1900, 2000, 2000, 3000, 3000, 3000, 3000]);
    expect(driver.state.changed.map(({ lengthMm }) => lengthMm).sort()).toEqual([1900, 1900, 2000, 2000]);
  });

  test('a stub can grow to close a room', () => {
    const driver = driverWithRoom().tap([2000, 3020]).walls('Up 1').press('Escape');
    driver.use('select').tap([2000, 2700]).set('Length', '3');
    expect(driver.areas).toEqual(['5.9 m²', '5.9 m²']);
  });

  test('the user picks which end moves', () => {
    const driver = driverWithRoom().use('select').tapLength('4.00 m').pick('Move left end').type('5');
    expect(Math.min(...driver.floor.walls.map(({ x1 }) => x1))).toBe(-1000);
  });

  test('a dragged wall shows the lengths that it will leave', () => {
    const driver = divided().hold([1500, 700], [1800, 700]);
    const shownMm = driver.preview!.measures!.map(({ lengthMm }) => lengthMm).sort();
    driver.gestures.up(0);
    expect(shownMm).toEqual([1750, 1750, 2150, 2150]);
    expect(driver.lengthsMm.slice(0, 4)).toEqual(shownMm);
  });

  test('a dragged corner takes its walls along, and snaps back into square', () => {
    const driver = driverWithRoom().use('select').drag([4000, 3000], [5000, 3040]);
    expect([driver.areas, driver.lengthsMm]).toEqual([['13.5 m²'], [3000, 3162, 4000, 5000]]);
    expect(driver.drag([5000, 3000], [4070, 2950]).lengthsMm).toEqual([3000, 3000, 4000, 4000]);
  });

  test('the side of its line that a wall lies on can be changed', () => {
    expect(divided().tap([1500, 700]).more().pick('Left of line').lengthsMm.slice(0, 4)).toEqual([
      1400, 1400, 2500, 2500,
    ]);
  });

  test('a value that is typed and left is used; one that is refused holds the panel once', () => {
    const driver = new EditorDriver(floorOf(rectangle(4000, 3000))).tapLength('4.00 m').press('5').tap([9000, 9000]);
    expect([driver.areas, driver.form]).toEqual([['15.0 m²'], undefined]);
    driver.tapLength('5.00 m').press('0').tap([9000, 9000]);
    expect(driver.problem).toBeDefined();
    expect([driver.tap([9000, 9000]).form, driver.areas]).toEqual([undefined, ['15.0 m²']]);
  });

  test('a tap in an open outline says so and marks its loose ends', () => {
    const driver = driverWithRoom().use('select').tap([4050, 500]).press('Delete').use('room').tap([2000, 1500]);
    expect([driver.notices, driver.state.sheet]).toEqual([[NOT_CLOSED], null]);
    expect(warningsOf(driver.state.design, driver.floor, driver.state.showsLooseEnds).cautions).toEqual([
      { x: 4000, y: 0 },
      { x: 4000, y: 3000 },
    ]);
  });
});
