import { distance, endOf } from '@planner/plan/geometry';
import fc from 'fast-check';
import { addEighths, erase, finishWithUnit, typeText } from '@/editor/entry';
import { startRoomBySize } from '@/editor/tools/roomTool';
import { floorOf, rectangle } from '../../../plan/tests/floors';
import { EditorDriver, driverWithRoom } from './driver';

function livingRoom(): EditorDriver {
  const driver = new EditorDriver().tap([0, 0]);
  driver.walls('Right 1.35', 'Down 0.35', 'Right 1.4', 'Up 0.35', 'Right 1.45', 'Down 3.6', 'Left 1.2');
  driver.pick('Bay').pick('Down and left').type('0.3', '0.4').walls('Left 1.2');
  return driver.pick('Bay').pick('Up and left').type('0.3', '0.4').walls('Left 1.2', 'Up 3.6');
}

describe('a run of typed walls', () => {
  test('keeps the keypad up and suggests the next turn, so a rectangle needs no direction keys', () => {
    const driver = new EditorDriver().tap([0, 0]).type('4', '3', '4');
    expect(driver.state.entry).toEqual({ fieldKey: 'length', texts: {} });
    expect(driver.type('3').areas).toEqual(['12.0 m²']);
    expect(driver.form).toBeUndefined();
  });

  test('is measured from the face of the wall it leaves, and stored from that wall’s line', () => {
    const driver = driverWithRoom().tap([4000, 0]).walls('Right 2.7');
    expect(driver.floor.walls[4]).toMatchObject({ x1: 4000, x2: 6800 });
    expect(driver.lengthsMm).toContain(2700);
    driver.walls('Down 3', 'Left 2.7');
    expect(driver.areas).toEqual(['12.0 m²', '8.1 m²']);
    driver.use('select').tap([4050, 500]).press('Delete');
    expect(driver.areas).toEqual(['20.4 m²']);
  });

  test('carries on along the measured face from the loose end of a room that was opened', () => {
    const driver = driverWithRoom().use('select').tap([4050, 500]).press('Delete').use('wall');
    driver.tap([4000, 0]).walls('Up 0.5', 'Right 1', 'Down 3.5', 'Left 1');
    expect(driver.lengthsMm).toEqual([500, 1000, 3000, 3500, 4000, 5000]);
  });

  test('round a deeper room comes back along the outside of the first, and has met it', () => {
    const driver = driverWithRoom().tap([4000, 0]).walls('Right 2.7', 'Down 4', 'Left 2.7', 'Up 1');
    expect([driver.form, driver.lengthsMm]).toEqual([undefined, [2700, 2700, 3000, 3000, 4000, 4000, 4000, 4000]]);
  });

  test('round a pillar or a cupboard gives it the size that was typed', () => {
    const driver = driverWithRoom().tap([2000, 1500]).walls('Right 0.4', 'Down 0.4', 'Left 0.4', 'Up 0.4');
    expect([driver.form, driver.layout.spaces[0].areaMm2]).toEqual([undefined, 12_000_000 - 400 * 400]);
    driver.tap([1000, -20]).walls('Down 0.8', 'Left 1');
    expect(driver.layout.spaces.map(({ areaMm2 }) => areaMm2)).toContain(800 * 1000);
  });

  test('takes the sides of a bay as so far along and so far out', () => {
    const driver = livingRoom();
    expect(driver.areas).toEqual(['15.2 m²']);
    expect(driver.lengthsMm).toEqual([350, 350, 500, 500, 1200, 1200, 1200, 1350, 1400, 1450, 3600, 3600]);
  });

  test.each([
    ['Angle', '135', 'Down', { x: 3707, y: 707 }],
    ['Angle', '135', 'Up', { x: 3707, y: -707 }],
    ['Angle', '60°', 'Down', { x: 2500, y: 866 }],
    ['Diagonal', '3.606', 'Down', { x: 3500, y: 866 }],
  ])('turns by %s %s toward %s', (mode, value, arrow, end) => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 3').pick(mode).pick(arrow).type('1', value);
    expect(distance(endOf(driver.floor.walls[1], 'end'), end)).toBeLessThanOrEqual(1.5);
    expect(driver.lengthsMm).toEqual([1000, 3000]);
  });

  test('refuses a diagonal that the two walls cannot span, and an impossible angle', () => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 3').pick('Diagonal').type('1', '4.5');
    expect(driver.problem).toBe('With these two walls the diagonal must be between 2.00 m and 4.00 m.');
    expect(driver.pick('Angle').type('0').problem).toMatch(/between 5° and 355°/);
    expect(driver.floor.walls).toHaveLength(1);
  });

  test('goes back a corner with each undo', () => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 4', 'Down 30');
    driver.editor.undo();
    expect(driver.walls('Down 3', 'Left 4', 'Up 3').areas).toEqual(['12.0 m²']);
  });

  test('can be closed by a button that says how long the last wall will be', () => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 6', 'Down 3', 'Left 2');
    expect(driver.pick('Close 5.00 m').areas).toEqual(['12.0 m²']);
  });

  test('half a rectangle is not offered its diagonal, but two sides of a sharper corner are', () => {
    const firstWall = () => new EditorDriver().tap([0, 0]).walls('Right 4');
    expect(firstWall().walls('Down 3').form?.shortcut).toBeUndefined();
    expect(firstWall().pick('Angle').type('4', '60').form?.shortcut?.label).toBe('Close 4.00 m');
  });

  test('will not double back over a wall', () => {
    expect(new EditorDriver().tap([0, 0]).walls('Right 4', 'Left 2').problem).toBe('There is a wall there already.');
  });
});

describe('walls that do not meet', () => {
  test('close with every length kept', () => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 3').pick('Diagonal').type('2.7', '4.036');
    driver.walls('Left 3.08', 'Up 2.7');
    expect([driver.form, driver.areas, driver.lengthsMm]).toEqual([undefined, ['8.2 m²'], [2700, 2700, 3000, 3080]]);
    expect(driver.floor.walls.map(({ x1, y1 }) => [x1, y1])).toEqual([
      [0, 0],
      [3000, 0],
      [3000, 2700],
      [-80, 2699],
    ]);
  });

  test('keep them also when the gap is small enough to count as closed', () => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 4', 'Down 3', 'Left 4', 'Up 2.988');
    expect(driver.lengthsMm).toEqual([2988, 3000, 4000, 4000]);
  });

  test('a partition across a room that is only sketched gives it its depth', () => {
    expect(
      new EditorDriver(floorOf(rectangle(4000, 3000))).use('wall').tap([1500, -20]).type('2.94').lengthsMm,
    ).toEqual([1450, 1450, 2450, 2450, 2940, 2940, 2940, 2940]);
  });

  test.each([
    ['2.94', 'This wall stops 60 mm short of the wall ahead.'],
    ['3.04', 'This wall runs 40 mm past the face of the wall ahead.'],
    ['3', undefined],
  ])('a partition of %s across a 3 m room: %s', (length, message) => {
    expect(driverWithRoom().tap([1500, -20]).type(length).form?.caution?.message).toBe(message);
  });

  test('a wall that passes just beside a loose end says how far off it is', () => {
    const driver = new EditorDriver().tap([0, 0]).walls('Right 2').press('Escape').tap([3000, 1000]);
    expect(driver.walls('Up 0.95', 'Left 1').form?.caution?.message).toBe('This wall ends 50 mm from a corner.');
  });

  test('any four-sided room comes out with its sides and its diagonal', () => {
    const offMm = fc.integer({ min: -150, max: 150 });
    const sideMm = fc.integer({ min: 2000, max: 7000 });
    fc.assert(
      fc.property(sideMm, sideMm, offMm, offMm, offMm, (a, b, dc, dd, skew) => {
        const sides = [a, b, a + dc, b + dd];
        const diagonalMm = Math.round(Math.hypot(a, b)) + Math.trunc(skew / 3);
        const driver = new EditorDriver()
          .tap([0, 0])
          .walls(`Right ${a} mm`)
          .pick('Diagonal')
          .type(`${b} mm`, `${diagonalMm} mm`);
        driver.walls(`Left ${sides[2]} mm`, `Up ${sides[3]} mm`);
        const exactMm = [...sides].sort((x, y) => x - y);
        expect(driver.areas).toHaveLength(1);
        driver.lengthsMm.forEach((mm, i) => expect(Math.abs(mm - exactMm[i])).toBeLessThanOrEqual(2));
        const [first, second] = driver.floor.walls;
        expect(Math.abs(distance(endOf(first, 'start'), endOf(second, 'end')) - diagonalMm)).toBeLessThan(2);
      }),
      { seed: 4, numRuns: 50, endOnFailure: true },
    );
  });
});

describe('the keypad', () => {
  test('a unit key finishes the entry', () => {
    const driver = new EditorDriver().tap([0, 0]);
    typeText(driver.editor, '365');
    finishWithUnit(driver.editor, ' cm');
    expect(driver.lengthsMm).toEqual([3650]);
  });

  test('builds feet, inches and eighths, and erases them a key at a time', () => {
    const driver = new EditorDriver(undefined, { units: 'imperial' }).tap([0, 0]);
    for (const key of ['1', '2', "' "]) typeText(driver.editor, key);
    erase(driver.editor);
    expect(driver.state.entry.texts.length).toBe('12');
    for (const key of ["' ", '6']) typeText(driver.editor, key);
    addEighths(driver.editor, 2);
    addEighths(driver.editor, 1);
    expect(driver.state.entry.texts.length).toBe("12' 6⅜");
    finishWithUnit(driver.editor, '"');
    expect(driver.lengthsMm).toEqual([3820]);
  });

  test('a bare number that was refused as metres can still be given its unit', () => {
    const driver = new EditorDriver().tap([0, 0]).type('420');
    expect(driver.problem).toBeDefined();
    finishWithUnit(driver.editor, ' cm');
    expect(driver.lengthsMm).toEqual([4200]);
  });
});

describe('a room by size', () => {
  test('stands free', () => {
    const driver = new EditorDriver();
    startRoomBySize(driver.editor);
    expect(driver.type('4.2', '3.6').lengthsMm).toEqual([3600, 3600, 4200, 4200]);
    expect(driver.state.past).toHaveLength(1);
  });

  test('shares the wall that it is built against, through new thicknesses, until that wall is knocked through', () => {
    const driver = livingRoom().use('room').tap([4250, 900]).type('2.7');
    expect([driver.areas, driver.floor.walls.length]).toEqual([['15.2 m²', '9.7 m²'], 15]);
    const lengthsMm = driver.lengthsMm;
    driver.use('select').tap([-50, 900]).open('Thickness').pick('All outside walls').type('300');
    driver.tap([4250, 900]).set('Thickness', '150');
    expect(driver.floor.walls.map(({ thicknessMm }) => thicknessMm).sort()).toEqual([150, ...Array(14).fill(300)]);
    expect([driver.areas, driver.lengthsMm]).toEqual([['15.2 m²', '9.7 m²'], lengthsMm]);
    expect(driver.press('Delete').areas).toEqual(['25.5 m²']);
  });

  test('is refused where another wall is in the way, or no one could stand in it', () => {
    const driver = driverWithRoom().tap([5000, 500]).walls('Down 2').use('room').tap([4050, 500]).type('2');
    expect(driver.problem).toBe('Another wall is in the way of a room that size.');
    expect(driver.type('0.2').problem).toMatch(/Each side of a room must be between/);
    expect(driver.floor.walls).toHaveLength(5);
  });

  test('against any outside wall of any home, has exactly its size and leaves the other rooms theirs', () => {
    const sideMm = fc.integer({ min: 800, max: 6000 });
    const room = fc.record({
      face: fc.nat(),
      share: fc.constantFrom(0.2, 0.8),
      width: fc.option(sideMm, { freq: 2 }),
      depth: sideMm,
    });
    let added = 0;
    fc.assert(
      fc.property(fc.array(room, { minLength: 1, maxLength: 6 }), (rooms) => {
        const driver = driverWithRoom().use('room');
        for (const { face, share, width, depth } of rooms) {
          const before = driver.layout.spaces.map(({ areaMm2 }) => areaMm2);
          const [outside] = driver.layout.outsides;
          const [from, to] = [0, 1].map((step) => outside[(face + step) % outside.length]);
          driver.tap([from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share]);
          if (!driver.form) continue;
          const widthMm = width ?? driver.form.fields[0].value!;
          driver.open('Along').type(`${widthMm} mm`, `${depth} mm`);
          const after = driver.layout.spaces.map(({ areaMm2 }) => areaMm2);
          expect(after).toEqual(driver.problem ? before : expect.arrayContaining([...before, widthMm * depth]));
          if (!driver.problem) added++;
          driver.press('Escape').press('Escape');
        }
      }),
      { seed: 7, numRuns: 60, endOnFailure: true },
    );
    expect(added).toBeGreaterThan(110);
  });
});
