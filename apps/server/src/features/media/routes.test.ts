import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createJpeg, createPlainImage } from '../../../test/images';
import { countParallelOutcomes, getOutcome } from '../../../test/responses';
import { useTestServer } from '../../../test/testServer';
import { photos } from '../../database/schema/media';

const server = useTestServer();

const sendPhoto = (user, body, photoKey = randomUUID()) =>
  user.post(`/media?photoKey=${photoKey}`, body, { 'content-type': 'image/jpeg' });

async function readStoredMetadata(user, photoKey) {
  return sharp((await user.get(`/media/${photoKey}`)).rawPayload).metadata();
}

it('returns a photo to its owner as a JPEG', async () => {
  const user = await server.signIn();
  const photoKey = await user.uploadPhoto(await createJpeg(64, 48));

  expect((await user.get(`/media/${photoKey}`)).headers['content-type']).toBe('image/jpeg');
  expect(await readStoredMetadata(user, photoKey)).toMatchObject({ format: 'jpeg', width: 64 });
});

it('removes the GPS position and other metadata', async () => {
  const user = await server.signIn();
  const image = createPlainImage().withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

  const photoKey = await user.uploadPhoto(await image.jpeg().toBuffer());

  expect(await readStoredMetadata(user, photoKey)).not.toHaveProperty('exif');
});

it('applies the EXIF orientation', async () => {
  const user = await server.signIn();
  const image = createPlainImage(64, 48).withMetadata({ orientation: 6 });

  const photoKey = await user.uploadPhoto(await image.jpeg().toBuffer());

  expect(await readStoredMetadata(user, photoKey)).toMatchObject({ width: 48, height: 64 });
});

it('keeps the first photo when a key is repeated', async () => {
  const user = await server.signIn();
  const photoKey = await user.uploadPhoto(await createJpeg(64));

  const response = await sendPhoto(user, await createJpeg(32), photoKey);

  expect(response.json()).toEqual({ photoKey });
  expect((await readStoredMetadata(user, photoKey)).width).toBe(64);
});

it('accepts parallel uploads of one key', async () => {
  const [user, jpeg, photoKey] = [await server.signIn(), await createJpeg(), randomUUID()];

  const outcomes = await countParallelOutcomes(5, () => sendPhoto(user, jpeg, photoKey));

  expect(outcomes).toEqual({ '200': 5 });
});

it.each([
  ['an empty body', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not an image')],
  ['a PNG', () => createPlainImage().png().toBuffer()],
  ['a truncated JPEG', async () => (await createJpeg(800, 800)).subarray(0, 1000)],
  ['more than 25 megapixels', () => createJpeg(5001, 5000)],
])('refuses %s', async (_name, createBody) => {
  const response = await sendPhoto(await server.signIn(), await createBody());

  expect(getOutcome(response)).toBe('400 invalid_image');
});

it.each(['image/png', 'application/json'])('refuses Content-Type %s', async (contentType) => {
  const user = await server.signIn();

  const response = await user.post('/media', '{}', { 'content-type': contentType });

  expect(getOutcome(response)).toBe('415 unsupported_media_type');
});

it('refuses a key that is not a UUID', async () => {
  const response = await sendPhoto(await server.signIn(), await createJpeg(), '../photo');

  expect(getOutcome(response)).toBe('400 invalid_request');
});

it('reads an upper-case key as the same key in a query, a path and a body', async () => {
  const [user, photoKey] = [await server.signIn(), randomUUID().toUpperCase()];

  await sendPhoto(user, await createJpeg(), photoKey);

  expect(getOutcome(await user.get(`/media/${photoKey}`))).toBe('200');
  expect(getOutcome(await user.callAi('/ai/pantry', { photoKey }))).toBe('200');
});

it.each([
  ['a new key', '403 storage_limit_reached', () => randomUUID()],
  ['a repeated key', '200', (photoKey) => photoKey],
])('answers %s with %s when the account holds 10 GiB', async (_name, expected, getKey) => {
  const [user, jpeg] = [await server.signIn(), await createJpeg()];
  const [photoKey] = await Promise.all(range(10).map(() => user.uploadPhoto(jpeg)));
  await server.database
    .update(photos)
    .set({ byteCount: 1024 ** 3 })
    .where(eq(photos.userId, user.id));

  expect(getOutcome(await sendPhoto(user, jpeg, getKey(photoKey)))).toBe(expected);
});

it('reports an unwritable directory, and stores the photo on a retry', async () => {
  const [user, jpeg, photoKey] = [await server.signIn(), await createJpeg(), randomUUID()];
  // A file at the directory's path blocks writes even for root, which ignores permissions.
  const blockingPath = join(server.mediaDirectory, user.id);
  await writeFile(blockingPath, '');
  expect(getOutcome(await sendPhoto(user, jpeg, photoKey))).toBe('503 media_unavailable');

  await rm(blockingPath);
  await sendPhoto(user, jpeg, photoKey);

  expect(getOutcome(await user.get(`/media/${photoKey}`))).toBe('200');
});
