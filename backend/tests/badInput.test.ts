import { newId } from '@planner/plan/model';
import { gridOfRooms, lattice, star } from '../../plan/tests/floors';
import { aDesign, newEmail, PASSWORD, refusal, roomFloor, sceneForEachTest } from './support/client';

const scene = sceneForEachTest();
const design = aDesign({ id: '00000000-0000-4000-8000-000000000000' });
const PUT = `PUT /designs/${design.id}`;
const nested = (levels: number) => '['.repeat(levels) + ']'.repeat(levels);
const withRaw = (body: object, field: string, json: string) =>
  JSON.stringify({ ...body, [field]: '@raw' }).replace('"@raw"', json);
const naming = (status: number, code: string, cause: string) => refusal(status, code, expect.stringContaining(cause));

const GOOD_BODIES: [route: string, body: object][] = [
  ['POST /auth/register', { email: newEmail(), password: PASSWORD }],
  ['POST /auth/login', { email: newEmail(), password: PASSWORD }],
  ['POST /auth/reset/confirm', { token: 'x', password: PASSWORD }],
  ['PATCH /me', { defaultUnits: 'metric' }],
  ['DELETE /account', { password: PASSWORD }],
  ['POST /billing/receipts', { receipt: 'x' }],
  ['POST /ai/plan-import', { imageUrl: '/media/x' }],
  ['POST /ai/redesign', { imageUrl: '/media/x', maskUrl: '/media/x', prompt: 'x', catalogIds: [], designId: newId() }],
  [PUT, { ...design, ownerId: undefined }],
];

test.each(GOOD_BODIES)('%s refuses a body that is broken, missing or not an object', async (route) => {
  for (const body of ['{"password": "hunter2', 'null', '[]', '"text"', nested(10_000), undefined]) {
    const answer = await scene.ann.call(route, body);
    expect(answer).toMatchObject(naming(400, 'bad_request', 'JSON object'));
    expect(answer.text).not.toContain('hunter2');
  }
});

test.each([...GOOD_BODIES, ['POST /auth/reset', { email: newEmail() }] as [string, object]])(
  '%s names a field of the wrong type',
  async (route, body) => {
    for (const field of Object.keys(JSON.parse(JSON.stringify(body)))) {
      for (const json of ['{"$ne": null}', '{"toString": 1}', 'true', '1e999', nested(10_000)]) {
        expect(await scene.ann.call(route, withRaw(body, field, json))).toMatchObject(
          naming(400, 'bad_request', field),
        );
      }
    }
  },
);

test.each([
  ['POST /auth/register', { email: 'ann', password: PASSWORD }, 'email address'],
  ['POST /auth/register', { email: 'a@b.co\r\nBcc: c@d.co', password: PASSWORD }, 'email address'],
  ['POST /auth/register', { email: newEmail(), password: '1234567' }, 'at least 8'],
  ['POST /ai/plan-import', { imageUrl: 'https://example.invalid/plan.png' }, 'POST /media'],
  ['POST /ai/redesign', { imageUrl: '/media/x', prompt: 'x'.repeat(301) }, 'at most 300'],
  ['POST /ai/redesign', { imageUrl: '/media/x', prompt: '  ' }, 'a prompt or a catalogue item'],
  ['POST /ai/redesign', { imageUrl: '/media/x', catalogIds: ['throne'] }, 'not in the catalogue'],
  [PUT, aDesign(), 'the one in the address'],
  [PUT, { ...design, name: 'x'.repeat(61) }, '1 to 60'],
  [PUT, withRaw({ ...design, formatVersion: 99 }, 'roof', nested(500_000)), 'nested'],
  ['GET /designs?cursor=a&cursor=b', undefined, 'cursor'],
  ['GET /designs/%E0%A4%A', undefined, 'address'],
])('case %#, %s, is refused with its cause', async (route, body, cause) => {
  expect(await scene.ann.call(route, body)).toMatchObject(naming(400, 'bad_request', cause));
});

test('what is over a limit is refused with the limit', async () => {
  await scene.ann.redeem().expect(200);
  for (const [floors, limit] of [
    [Array.from({ length: 11 }, () => roomFloor()), '10 floors'],
    [[gridOfRooms(32, 32)], '2,000 walls'],
    [[lattice(100)], 'at most 1,000 times'],
    [[star(2000)], 'at most 1,000 times'],
    [Array.from({ length: 5 }, () => gridOfRooms(30, 30)), '1.5 MB'],
  ] as const) {
    expect(await scene.ann.put(aDesign({ floors }))).toMatchObject(naming(413, 'too_large', limit));
  }
  const signIn = await scene.guest.call('POST /auth/login', { email: 'x'.repeat(40_000) });
  expect(signIn).toMatchObject(naming(413, 'too_large', '32 kB'));
  await scene.ann.put(aDesign({ floors: Array.from({ length: 3 }, () => gridOfRooms(30, 30)) })).expect(200);
});

test('good JSON under another content type is told which header it lacks', async () => {
  const answer = await scene.ann.call('PATCH /me').type('form').send('{"defaultUnits": "metric"}');
  expect(answer).toMatchObject(naming(400, 'bad_request', 'Content-Type: application/json'));
});

test('an unknown address gets an error in the usual form', async () => {
  expect(await scene.guest.call('POST /nowhere')).toMatchObject(refusal(404, 'not_found'));
});
