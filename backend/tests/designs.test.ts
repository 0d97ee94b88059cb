import { type Design, newId } from '@planner/plan/model';
import { floorOf, wallBetween } from '../../plan/tests/floors';
import { updateRow } from '../src/db/queries';
import { aDesign, DAY_MS, describeApi, refusal } from './support/client';

const renamed = (design: Design, name: string): Design => ({ ...design, name });

describeApi('Designs', (scene) => {
  const fetched = async ({ id }: Design) => (await scene.ann.call(`GET /designs/${id}`).expect(200)).body;
  const remove = ({ id, version }: Design) => scene.ann.call(`DELETE /designs/${id}?version=${version}`);

  test('a save comes back as it was sent, at the next version', async () => {
    const design = aDesign({ name: `<b>Tom & Jo's</b> 家`, updatedAt: '2001-02-03T04:05:06.007Z' });
    const saved = await scene.ann.save(design);
    expect(saved).toEqual({ ...design, ownerId: scene.ann.id, version: 1 });
    expect(await fetched(design)).toEqual(saved);
    expect((await scene.ann.save(saved)).version).toBe(2);
  });

  test('fields that the server owns are ignored in a body', async () => {
    const saved = await scene.ann.save();
    const longAgo = '2000-01-01T00:00:00.000Z';
    await scene.ann.save({ ...saved, ownerId: 'x', deletedAt: longAgo, createdAt: longAgo, thumbnailUrl: 'http://x' });
    expect(await fetched(saved)).toEqual({ ...saved, version: 2 });
  });

  test('a save based on another version gets the current design and changes nothing', async () => {
    const saved = await scene.ann.save();
    for (const version of [0, 2]) {
      const answer = await scene.ann.put({ ...saved, name: 'Stale', version });
      expect(answer).toMatchObject(refusal(409, 'conflict'));
      expect(answer.body.current).toEqual(saved);
    }
    expect(await fetched(saved)).toEqual(saved);
  });

  test.each([0, 1])('one of twenty racing saves of version %i wins', async (version) => {
    const base = version ? await scene.ann.save() : aDesign();
    const answers = await Promise.all(Array.from({ length: 20 }, (_, i) => scene.ann.put(renamed(base, `No. ${i}`))));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await fetched(base)).toEqual(answers.find(({ ok }) => ok)!.body);
  });

  test('a design that a reset server has never seen is taken at any version', async () => {
    expect((await scene.ann.save(aDesign({ version: 7 }))).version).toBe(8);
  });

  test('a retry gets the first answer, however much another device has saved since', async () => {
    const design = aDesign();
    const first = await scene.ann.put(design, 'key').expect(200);
    const tablet = await scene.ann.signIn();
    let latest = first.body;
    for (let i = 0; i < 20; i++) latest = (await tablet.put(renamed(latest, `No. ${i}`), newId())).body;
    expect((await scene.ann.put(design, 'key').expect(200)).body).toEqual(first.body);
    expect(await fetched(design)).toEqual(latest);
  });

  test('retries that overtake their original are one save', async () => {
    const design = aDesign();
    const answers = await Promise.all([1, 2, 3, 4].map(() => scene.ann.put(design, 'key')));
    expect(answers.map(({ status, body }) => [status, body.version])).toEqual(Array(4).fill([200, 1]));
  });

  test('a key that is used again for other content never passes as saved', async () => {
    const design = aDesign();
    await scene.ann.put(design, 'key').expect(200);
    await scene.ann.put(renamed(design, 'Changed'), 'key').expect(409);
  });

  test('pages hold each design once, as a summary', async () => {
    const { designs, accounts } = scene.server.services;
    const caller = await accounts.identify(scene.ann.token);
    const saved = await Promise.all(
      Array.from({ length: 200 }, newId).map((id) => designs.save(caller, id, aDesign({ id }))),
    );
    const first = (await scene.ann.call('GET /designs')).body;
    const second = (await scene.ann.call(`GET /designs?cursor=${first.next}`)).body;
    expect([first.designs.length, second.next]).toEqual([100, null]);
    expect([...first.designs, ...second.designs]).toEqual(
      saved
        .map(({ id, name, version, updatedAt }) => ({ id, name, version, updatedAt }))
        .sort((a, b) => (a.id < b.id ? -1 : 1)),
    );
  });

  test('a summary names what a design is a copy of, shows its deletion, and is not logged', async () => {
    const links = { conflictOf: newId(), variantOf: newId() };
    const saved = await scene.ann.save(aDesign(links));
    const summary = async () => (await scene.ann.call(`GET /designs/${saved.id}/summary`).expect(200)).body;
    expect(await summary()).toEqual({ id: saved.id, name: 'Flat', version: 1, updatedAt: saved.updatedAt, ...links });
    await remove(saved).expect(204);
    expect(await summary()).toMatchObject({ version: 2, deletedAt: expect.any(String) });
    expect(scene.server.logs.join()).not.toContain('summary');
  });

  test('a deleted design is gone at once, and marked in the list', async () => {
    const saved = await scene.ann.save();
    await remove(saved).expect(204);
    await remove(saved).expect(204);
    await scene.ann.call(`GET /designs/${saved.id}`).expect(404);
    const { designs } = (await scene.ann.call('GET /designs')).body;
    expect(designs).toMatchObject([{ id: saved.id, version: 2, deletedAt: expect.any(String) }]);
  });

  test('a design that has changed since it was seen is not deleted', async () => {
    const seen = await scene.ann.save();
    const current = await scene.ann.save(renamed(seen, 'Changed'));
    expect(await remove(seen)).toMatchObject({ status: 409, body: { current } });
    await scene.ann.call(`DELETE /designs/${seen.id}`).expect(400);
    expect(await fetched(seen)).toEqual(current);
  });

  test('a deleted design is purged after 30 days, and its id stays deleted', async () => {
    const { clock, services, store } = scene.server;
    const saved = await scene.ann.save(aDesign({ name: 'Secret den' }));
    await remove(saved).expect(204);
    for (const days of [29, 31]) {
      clock.aheadMs = days * DAY_MS;
      await services.purge.sweep();
      expect(/Secret den|walls/.test(JSON.stringify(await store.designs.getWithBody(saved.id)))).toBe(days < 30);
      for (const version of [0, 1, 2]) {
        const answer = await scene.ann.put({ ...saved, version });
        expect(answer).toMatchObject(refusal(409, 'deleted'));
        expect(answer.body.current.deletedAt).toEqual(expect.any(String));
      }
    }
  });

  test('a design stored with too many crossings can be saved and copied, and no other may have them', async () => {
    const steps = Array.from({ length: 40 }, (_, i) => 500 + i * 500);
    const walls = steps.flatMap((mm) => [wallBetween([mm, 0], [mm, 21_000]), wallBetween([0, mm], [21_000, mm])]);
    const saved = await scene.ann.save();
    const tangled = { ...saved, floors: [floorOf(walls)] };
    expect(await scene.ann.put(tangled)).toMatchObject(refusal(413, 'too_large', expect.stringContaining('cross')));
    await updateRow(scene.server.store.designs, saved.id, (row) => row, JSON.stringify(tangled));
    await scene.ann.save(renamed(tangled, 'Maze'));
    await scene.ann.save(aDesign({ floors: tangled.floors, copyOf: saved.id }));
    await (await scene.guest.register()).put(aDesign({ floors: tangled.floors, copyOf: saved.id })).expect(413);
  });

  test('a design of a newer format is kept whole, and an older app cannot save over it', async () => {
    const design = aDesign();
    const newer = { ...design, formatVersion: 99, roof: { pitch: 30 }, floors: [{ ...design.floors[0], lifts: [1] }] };
    const saved = await scene.ann.save(newer);
    expect(await scene.ann.put({ ...design, version: 1 })).toMatchObject(refusal(400, 'newer_format'));
    expect(await fetched(design)).toEqual({ ...newer, ownerId: saved.ownerId, version: 1 });
  });
});
