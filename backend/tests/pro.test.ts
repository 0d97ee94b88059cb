import { testReceipt } from '@planner/plan/api';
import { type Design, newId } from '@planner/plan/model';
import { itemOf } from '../../plan/tests/designs';
import { aDesign, DAY_MS, describeApi, refusal, roomFloor } from './support/client';

const NEEDS_PRO = refusal(402, 'pro_required');
const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();
const copyOf = (source: Design, rest: Partial<Design> = {}) =>
  aDesign({ floors: source.floors, copyOf: source.id, ...rest });

describeApi('Pro', (scene) => {
  /** Two floors and a Pro item, saved under a subscription that has since run out. */
  const lapsedHouse = async () => {
    await scene.ann.redeem().expect(200);
    const house = await scene.ann.save(aDesign({ floors: [roomFloor([itemOf('piano')]), roomFloor()] }));
    scene.server.clock.aheadMs = 8 * DAY_MS;
    return house;
  };

  test('a receipt gives Pro until its expiry, and says that it was a test', async () => {
    const expiresAt = inDays(6);
    const subscription = { productId: 'pro.weekly', expiresAt, isTest: true };
    const { body } = await scene.ann.redeem(testReceipt('pro.weekly', { expiresAt })).expect(200);
    expect([body.entitlement, body.subscription]).toEqual(['pro', subscription]);
    scene.server.clock.aheadMs = 6 * DAY_MS;
    expect(await scene.ann.me()).toMatchObject({ entitlement: 'free', subscription });
  });

  test('a test receipt lasts no longer than its product', async () => {
    await scene.ann.redeem(testReceipt('pro.monthly', { expiresAt: inDays(999) })).expect(200);
    scene.server.clock.aheadMs = 31 * DAY_MS;
    expect((await scene.ann.me()).entitlement).toBe('free');
  });

  test('restoring receipts in any order neither adds time nor takes any away', async () => {
    const [weekly, monthly] = [testReceipt('pro.weekly'), testReceipt('pro.monthly')];
    const { subscription } = (await scene.ann.redeem(monthly)).body;
    for (const receipt of [weekly, monthly, weekly]) await scene.ann.redeem(receipt).expect(200);
    expect((await scene.ann.me()).subscription).toEqual(subscription);
  });

  test('news that a purchase has ended takes Pro away', async () => {
    const purchaseId = newId();
    await scene.ann.redeem(testReceipt('pro.weekly', { purchaseId })).expect(200);
    const { body } = await scene.ann.redeem(testReceipt('pro.weekly', { purchaseId, expiresAt: inDays(-1) }));
    expect(body.entitlement).toBe('free');
  });

  test('a receipt serves one account, even when two send it at once', async () => {
    const [receipt, users] = [testReceipt('pro.monthly'), [scene.ann, await scene.guest.register()]];
    const answers = await Promise.all(users.map((user) => user.redeem(receipt)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await users[answers.findIndex(({ ok }) => !ok)].me()).entitlement).toBe('free');
  });

  test.each(['', 'paid', 'test:', 'test:{"productId":"pro.forever"}'])(
    'receipt %p changes nothing',
    async (receipt) => {
      expect(await scene.ann.redeem(receipt)).toMatchObject(refusal(422, 'bad_receipt'));
      expect((await scene.ann.me()).subscription).toBeUndefined();
    },
  );

  test("a free user's second floor or Pro item is refused, in a new design or an old one", async () => {
    for (const base of [aDesign(), await scene.ann.save()]) {
      expect(await scene.ann.put({ ...base, floors: [...base.floors, roomFloor()] })).toMatchObject(NEEDS_PRO);
      expect(await scene.ann.put({ ...base, floors: [roomFloor([itemOf('piano')])] })).toMatchObject(NEEDS_PRO);
      await scene.ann.put({ ...base, floors: [roomFloor([itemOf('sofa-2'), itemOf('unknown')])] }).expect(200);
    }
  });

  test('after a lapse the first floor can be edited, and the others are kept but cannot be', async () => {
    const house = await lapsedHouse();
    const [ground, upper] = house.floors;
    for (const floors of [
      [ground, { ...upper, walls: [] }],
      [upper, ground],
    ]) {
      expect(await scene.ann.put({ ...house, floors })).toMatchObject(NEEDS_PRO);
    }
    const floors = [{ ...ground, walls: ground.walls.slice(1), items: [{ ...ground.items[0], x: 900 }] }, upper];
    expect((await scene.ann.save({ ...house, floors })).floors).toEqual(floors);
  });

  test('after a lapse an extra floor or a Pro item can be deleted, and the deletion undone', async () => {
    const house = await lapsedHouse();
    const [ground, upper] = house.floors;
    const { version } = await scene.ann.save({ ...house, floors: [{ ...ground, items: [] }] });
    await scene.ann.put({ ...house, version, floors: [ground, upper, roomFloor()] }).expect(402);
    await scene.ann.put({ ...house, version, floors: [roomFloor([itemOf('piano'), itemOf('cot')])] }).expect(402);
    expect((await scene.ann.save({ ...house, version })).floors).toEqual(house.floors);
  });

  test('after a lapse a copy may hold as much as its source, with offline edits, and no more', async () => {
    const house = await lapsedHouse();
    const [ground, upper] = house.floors;
    await scene.ann.put(copyOf(house, { floors: [ground, { ...upper, walls: [] }] })).expect(200);
    await scene.ann.put(copyOf(house, { floors: [ground, upper, roomFloor()] })).expect(402);
    await scene.ann.put(copyOf(house, { floors: [ground, roomFloor([itemOf('cot')])] })).expect(402);
    await scene.ann.put(copyOf(house, { copyOf: undefined })).expect(402);
  });

  test('a copy is then held to the rules of any other design', async () => {
    const copy = await scene.ann.save(copyOf(await lapsedHouse()));
    await scene.ann.put({ ...copy, floors: [copy.floors[0], { ...copy.floors[1], walls: [] }] }).expect(402);
  });

  test('offline edits to a design that was deleted and purged can come back as a copy', async () => {
    const house = await lapsedHouse();
    await scene.ann.call(`DELETE /designs/${house.id}?version=1`).expect(204);
    scene.server.clock.aheadMs = 40 * DAY_MS;
    await scene.server.services.purge.sweep();
    await scene.ann.put(copyOf(house)).expect(200);
  });

  test("another user's design is no source for a copy", async () => {
    const house = await lapsedHouse();
    expect(await (await scene.guest.register()).put(copyOf(house))).toMatchObject(NEEDS_PRO);
  });
});
