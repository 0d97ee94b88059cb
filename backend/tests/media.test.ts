import type { Design } from '@planner/plan/model';
import sharp from 'sharp';
import { startTestImaging } from './imaging/start';
import { aDesign, DAY_MS, describeApi, refusal, sceneForEachTest } from './support/client';

const overPhoto = (imageUrl: string): Design =>
  aDesign({ source: 'photo', draft: { imageUrl, x: 0, y: 0, widthMm: 5000, heightMm: 4000, scaleSet: false } });

describeApi('Media', (scene) => {
  const setThumbnail = ({ id }: Design, url: string, version: number) =>
    scene.ann.call(`PUT /designs/${id}/thumbnail`, { url, version }).expect(204);
  const keptOnDay = async (day: number, ...urls: string[]) => {
    scene.server.clock.aheadMs = day * DAY_MS;
    await scene.server.services.purge.sweep();
    return Promise.all(urls.map(async (url) => (await scene.server.store.readFile(url.slice(7))) !== undefined));
  };

  test('a picture is sent back to its owner, and never through a shared cache', async () => {
    const { body, headers } = await scene.ann.call(`GET ${await scene.ann.upload(Buffer.from('abc'))}`).expect(200);
    expect(String(body)).toBe('abc');
    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': expect.stringContaining('private'),
      vary: expect.stringContaining('Authorization'),
    });
  });

  test('a thumbnail leaves the version alone and outlasts a save', async () => {
    const [saved, thumbnailUrl] = [await scene.ann.save(), await scene.ann.upload()];
    await setThumbnail(saved, thumbnailUrl, 1);
    expect(await scene.ann.save(saved)).toMatchObject({ version: 2, thumbnailUrl });
    expect((await scene.ann.call('GET /designs')).body.designs).toMatchObject([{ thumbnailUrl }]);
  });

  test('a newer thumbnail replaces an older one, which is then purged, and a late one is ignored', async () => {
    const saved = await scene.ann.save(await scene.ann.save());
    const [older, newer, late] = [await scene.ann.upload(), await scene.ann.upload(), await scene.ann.upload()];
    await setThumbnail(saved, older, 1);
    await setThumbnail(saved, newer, 2);
    await setThumbnail(saved, late, 1);
    expect(await keptOnDay(0, older, newer)).toEqual([false, true]);
    expect(await keptOnDay(31, newer, late)).toEqual([true, false]);
  });

  test('a picture that nothing refers to is kept for 30 days', async () => {
    const url = await scene.ann.upload();
    expect([await keptOnDay(29, url), await keptOnDay(31, url)]).toEqual([[true], [false]]);
    await scene.ann.call(`GET ${url}`).expect(404);
  });

  test('a photo is purged with the last design that refers to it', async () => {
    const url = await scene.ann.upload();
    const [original, copy] = [await scene.ann.save(overPhoto(url)), await scene.ann.save(overPhoto(url))];
    await scene.ann.call(`DELETE /designs/${original.id}?version=1`).expect(204);
    expect(await keptOnDay(31, url)).toEqual([true]);
    await scene.ann.call(`DELETE /designs/${copy.id}?version=1`).expect(204);
    expect([await keptOnDay(60, url), await keptOnDay(62, url)]).toEqual([[true], [false]]);
  });

  test("naming another user's picture in a design neither opens it nor purges it", async () => {
    const [url, bob] = [await scene.ann.upload(), await scene.guest.register()];
    const { id } = await bob.save(overPhoto(url));
    await bob.call(`GET ${url}`).expect(404);
    await scene.ann.save(overPhoto(url));
    await bob.call(`DELETE /designs/${id}?version=1`).expect(204);
    expect(await keptOnDay(31, url)).toEqual([true]);
  });

  test("a gallery's pictures last as long as its design, and a result that was not saved goes", async () => {
    const [design, imageUrl] = [await scene.ann.save(), await scene.ann.upload()];
    const redesign = async (designId?: string) =>
      (await scene.ann.call('POST /ai/redesign', { imageUrl, prompt: 'blue', designId })).body.resultUrl;
    const urls = [imageUrl, await redesign(design.id), await redesign()];
    expect(await keptOnDay(31, ...urls)).toEqual([true, true, false]);
    await scene.ann.call(`DELETE /designs/${design.id}?version=1`).expect(204);
    expect(await keptOnDay(62, ...urls)).toEqual([false, false, false]);
  });
});

describe('Uploads, with the real picture checks', () => {
  const imaging = startTestImaging();
  const scene = sceneForEachTest(undefined, { imaging });
  const jpeg = () => sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } }).jpeg();
  const upload = (bytes: Buffer, field = 'file') => scene.ann.call('POST /media').attach(field, bytes, 'photo.png');
  afterAll(() => imaging.close());

  test('a picture is known by its content, turned upright and stripped', async () => {
    const url = await scene.ann.upload(await jpeg().withMetadata({ orientation: 6 }).toBuffer());
    const { body } = await scene.ann.call(`GET ${url}`).expect('Content-Type', 'image/jpeg');
    const { width, height, exif } = await sharp(body).metadata();
    expect([width, height, exif]).toEqual([200, 300, undefined]);
  });

  test.each(['%PDF-1.4', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', ''])(
    'a file that only claims to be a PNG is refused: %p',
    async (text) => expect(await upload(Buffer.from(text))).toMatchObject(refusal(422, 'bad_image')),
  );

  test('a file over 20 MB is refused, again and again, and uploads go on working', async () => {
    const tooLarge = refusal(413, 'too_large', expect.stringContaining('20 MB'));
    for (let i = 0; i < 11; i++) expect(await upload(Buffer.alloc(21 * 2 ** 20))).toMatchObject(tooLarge);
    await upload(await jpeg().toBuffer()).expect(201);
  });

  test('a form without a whole file in the right field is refused', async () => {
    const noFile = refusal(400, 'bad_request', expect.stringContaining('"file"'));
    expect(await upload(await jpeg().toBuffer(), 'photo')).toMatchObject(noFile);
    expect(await scene.ann.call('POST /media', { file: 'x' })).toMatchObject(noFile);
    const cutOff = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\nabc';
    expect(await scene.ann.call('POST /media').type('multipart/form-data; boundary=b').send(cutOff)).toMatchObject(
      noFile,
    );
  });
});
