import { once } from 'node:events';
import express from 'express';
import sharp from 'sharp';
import { colourReader, differenceOf, maskOver, PHOTO, roomPhoto } from './roomPhoto';
import { startTestImaging } from './start';

const GREEN = [20, 160, 60];

/** Answers as img2img does: the whole picture is changed, and its size rounded. */
async function paintAllGreen({ body }, response) {
  if (!body.prompt || !body.init_images?.length) return response.status(400).json({ error: 'prompt required' });
  const create = { width: body.width - 8, height: body.height - 8, channels: 3, background: `rgb(${GREEN})` };
  const image = await sharp({ create }).png().toBuffer();
  response.json({ images: [image.toString('base64')], parameters: body, info: '' });
}

let [server, imaging, answer, requests, logged] = [];
beforeAll(async () => {
  server = express()
    .post('/sdapi/v1/img2img', express.json({ limit: '20mb' }), (request, response) => {
      requests.push(request.body);
      return answer(request, response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  imaging = startTestImaging(`http://127.0.0.1:${server.address().port}/`);
  logged = jest.spyOn(console, 'error').mockImplementation(() => {});
});
beforeEach(() => ([answer, requests] = [paintAllGreen, []]));
afterAll(async () => {
  logged.mockRestore();
  server.closeAllConnections();
  server.close();
  await imaging.close();
});

const redesign = async (job, signal = new AbortController().signal) =>
  imaging.redesign({ photo: await roomPhoto(), prompt: 'a reading corner', catalogIds: [], ...job }, signal);

test('the generated picture shows through the mask, and the rest is the photo at its own size', async () => {
  const { bytes } = await redesign({ mask: await maskOver([450, 300, 300, 240]) });
  const [before, after] = await Promise.all([await roomPhoto(), bytes].map(colourReader));
  expect(imaging.redesigner).toBe('generator');
  expect(await sharp(bytes).metadata()).toMatchObject(PHOTO);
  expect(differenceOf(after(600, 400), GREEN)).toBeLessThan(5);
  expect(differenceOf(after(400, 400), before(400, 400))).toBeLessThan(5);

  const [{ mask, width, height, inpainting_fill, inpaint_full_res }] = requests;
  const sent = Buffer.from(mask, 'base64');
  expect([width % 64, height % 64, inpainting_fill, inpaint_full_res]).toEqual([0, 0, 1, false]);
  expect(await sharp(sent).metadata()).toMatchObject({ width, height, hasAlpha: false });
  expect((await colourReader(sent))(512, 360)).toEqual([255, 255, 255]);
});

test('with no mask the whole picture changes, and items alone make a prompt', async () => {
  const { bytes } = await redesign({ prompt: '', catalogIds: ['armchair', 'floor-lamp'] });
  expect(differenceOf((await colourReader(bytes))(10, 10), GREEN)).toBeLessThan(5);
  expect(requests[0].prompt).toMatch(/^armchair, floor lamp, /);
  expect(requests[0]).not.toHaveProperty('mask');
});

test('a prompt reaches the generator as words, never as commands', async () => {
  await redesign({ prompt: 'oak <lora:x:1> ＜extra＞ (huge:9) [a|b] BREAK' });
  expect(requests[0].prompt).toMatch(/^oak lora:x:1 extra huge:9 a b break, /);
});

test('an unsafe prompt is refused before anything is sent', async () => {
  await expect(redesign({ prompt: 'a naked person' })).rejects.toMatchObject({
    fault: 'unsafe',
    message: "This request can't be generated.",
  });
  expect(requests).toEqual([]);
});

test.each([
  ...[400, 404, 422, 500].map((status) => [
    `status ${status}`,
    (_, response) => response.status(status).json({ error: '/models/secret' }),
  ]),
  ['a web page', (_, response) => response.send('<html>')],
  ['no images', (_, response) => response.json({ images: [] })],
  ['an image that is none', (_, response) => response.json({ images: ['AAAA'] })],
  ['a dropped connection', (request) => request.socket.destroy()],
])("%s fails the run, without the generator's own words", async (_, failure) => {
  answer = failure;
  await expect(redesign({})).rejects.toMatchObject({
    fault: 'generator_failed',
    message: "The image generator couldn't make the picture. Try again later.",
  });
});

test('an aborted run hangs up on the generator', async () => {
  const stop = new AbortController();
  let hungUp;
  answer = (_, response) => {
    hungUp = once(response, 'close');
    stop.abort();
  };
  await expect(redesign({}, stop.signal)).rejects.toMatchObject({ name: 'AbortError' });
  await expect(hungUp).resolves.toEqual([]);
});

test('a user and password in the address are sent as Basic authentication, and never logged', async () => {
  const guarded = startTestImaging(`http://artist:s3cret%40%2F100%@127.0.0.1:${server.address().port}`);
  const job = { photo: await roomPhoto(), prompt: 'oak', catalogIds: [] };
  let sent;
  answer = (request, response) => {
    sent = request.headers.authorization;
    return paintAllGreen(request, response);
  };
  await guarded.redesign(job, new AbortController().signal);
  expect(sent).toBe(`Basic ${btoa('artist:s3cret@/100%')}`);

  answer = (_, response) => response.status(401).json({ detail: 'Incorrect username or password' });
  await expect(guarded.redesign(job, new AbortController().signal)).rejects.toThrow(/couldn't make/);
  expect(String(logged.mock.lastCall)).toMatch(/401/);
  expect(String(logged.mock.calls)).not.toMatch(/s3cret/);
  await guarded.close();
});
