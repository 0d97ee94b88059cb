import { cameraPinning, frameOfSize, labelsOf, outlineOfLabel, wrapText } from '../src/drawing';
import { putNote, removeNote } from '../src/edits';
import { boxAround } from '../src/geometry';
import { facesOf, layoutOf, settled } from '../src/layout';
import { measure, type Solution } from '../src/measuring';
import { type Design, type Floor, newDesign, newId, type Note } from '../src/model';
import { scaleDraft } from '../src/photoDraft';
import { documentOf, imageOf, type PlanDocument, type Printout, svgOf } from '../src/printing';
import { parseDesign } from '../src/schema';
import { floorOf, rectangle, wallBetween } from './floors';

const INKS = new Proxy({}, { get: () => '#000' }) as never;
const note = (text: string, x = 1000, y = 2200): Note => ({ id: 'note', x, y, text });
const roomWith = (...notes: Note[]) => settled(floorOf(rectangle(4000, 3000), { notes }));
const designOf = (floor: Floor) => newDesign({ ownerId: newId(), name: 'Flat', units: 'metric', floors: [floor] });

test('a note is one tidy line, which is replaced and removed by its id', () => {
  const added = putNote(roomWith(), note('  Move the\n radiator ', 999.6)) as Floor;
  expect(added.notes).toEqual([note('Move the radiator')]);
  expect((putNote(added, note('Keep it', 50, 60)) as Floor).notes).toEqual([note('Keep it', 50, 60)]);
  expect(removeNote(added, 'note').notes).toEqual([]);
});

test('the Editor and the server take 1 to 120 characters, and an emoji counts once', () => {
  const texts = [' ', '🚰'.repeat(120), 'a'.repeat(121)];
  expect(texts.map((text) => 'refused' in putNote(roomWith(), note(text)))).toEqual([true, false, true]);
  expect(texts.map((text) => 'refused' in parseDesign(designOf(roomWith(note(text)))))).toEqual([true, false, true]);
  expect((parseDesign(designOf(roomWith(note('<b>“Hi”</b>')))) as Design).floors[0].notes).toEqual([
    note('<b>“Hi”</b>'),
  ]);
});

test('text wraps at spaces, inside a long word, and never inside an emoji', () => {
  expect(wrapText('one two seven', 5)).toEqual(['one two', 'seven']);
  expect(wrapText('水水水水水', 4)).toEqual(['水水水', '水水']);
  expect(wrapText('👨‍👩‍👧🇬🇧👍🏽', 1.5)).toEqual(['👨‍👩‍👧', '🇬🇧', '👍🏽']);
});

test('zoomed far out, only the pin shows', () => {
  const rowsAt = (pxPerMm: number) => {
    const camera = cameraPinning({ x: 2000, y: 1500 }, { x: 200, y: 400 }, pxPerMm);
    const view = { camera, frame: frameOfSize(400, 800), units: 'metric' } as const;
    return labelsOf(roomWith(note('Socket')), view).callouts?.map(({ rows }) => rows);
  };
  expect([rowsAt(0.08), rowsAt(0.005)]).toEqual([[['Socket']], [[]]]);
});

test('exports show a note as text', () => {
  const design = designOf(roomWith(note('<i>“水”</i> & 🚰')));
  for (const page of [imageOf(design, design.floors[0]) as Printout, (documentOf(design) as PlanDocument).pages[0]]) {
    expect(svgOf(page, INKS)).toContain('>&#60;i&#62;“水”&#60;/i&#62; &#38; 🚰<');
  }
});

test.each([
  [-2000, -2000],
  [9000, 1500],
  [2000, 8000],
])('a long note outside the home, at %i, %i, stays inside the margins and above the footer', (x, y) => {
  const design = designOf(roomWith(note('水'.repeat(120), x, y)));
  for (const page of [imageOf(design, design.floors[0]) as Printout, (documentOf(design) as PlanDocument).pages[0]]) {
    const rows = page.words.filter(({ text, anchor }) => text.startsWith('水') && anchor === 'middle');
    expect(rows.map(({ text }) => text).join('')).toHaveLength(120);
    const box = boxAround(
      rows.flatMap((row) => outlineOfLabel({ ...row, centre: row.at, widthPx: 11 * row.text.length, heightPx: 11 })),
    );
    expect(Math.min(box.minX, box.minY - 48, page.widthPx - box.maxX, page.heightPx - box.maxY - 28)).toBeGreaterThan(
      48,
    );
  }
});

test('a note keeps its place when a draft is scaled', () => {
  const design = designOf(roomWith(note('Socket')));
  const top = facesOf(layoutOf(design.floors[0])).find(({ lengthMm }) => lengthMm === 4000)!;
  expect(scaleDraft(design, top, 8000, 'metric')).toMatchObject({
    design: { floors: [{ notes: [note('Socket', 2000, 4400)] }] },
  });
});

test('a note goes with its room when a measurement moves that room', () => {
  const walls = [...rectangle(4000, 3000), wallBetween([1700, 0], [1700, 3000])];
  const notes = [{ ...note('Stays', 500), id: 'left' }, note('Moves', 3000)];
  const floor = settled(floorOf(walls, { notes }));
  const [left, right] = facesOf(layoutOf(floor))
    .filter(({ space, from, to }) => space && from.y === 0 && to.y === 0)
    .sort((a, b) => a.lengthMm - b.lengthMm);
  const kept = measure(
    floor,
    [{ kind: 'length', face: right, mm: right.lengthMm, moving: 'from' }],
    'metric',
  ) as Solution;
  const wider = { kind: 'length', face: kept.faceAfter(left)!, mm: left.lengthMm + 1000, moving: 'from' } as const;
  expect((measure(kept.floor, [wider], 'metric') as Solution).floor.notes?.map(({ x }) => x)).toEqual([500, 4000]);
});

test('a note at the foot of a plan keeps off the schedule under it', () => {
  const floor = settled(floorOf(rectangle(7000, 11_000), { notes: [note('水'.repeat(120), 3500, 10_950)] }));
  const [{ words }] = (documentOf(designOf(floor)) as PlanDocument).pages;
  const title = words.find(({ text }) => text === 'Rooms')!;
  const rows = words.filter(({ text, anchor }) => text.startsWith('水') && anchor === 'middle');
  expect(rows.map(({ text }) => text).join('')).toHaveLength(120);
  expect(Math.max(...rows.map(({ at }) => at.y))).toBeLessThan(title.at.y - 14);
});
