import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUsedCallCount } from '../../../test/accountState';
import { createJpeg } from '../../../test/images';
import { renderLabelPhoto } from '../../../test/labelImages';
import { useTestServer } from '../../../test/testServer';
import type { TestUser } from '../../../test/testUser';

const server = useTestServer();
const glutenPhoto = await renderLabelPhoto('rice flour, barley malt extract');
const blankPhoto = await createJpeg();

async function submitPhoto(user: TestUser, photo: Buffer, barcode?: string) {
  return user.callAi('/ai/read-label', { photoKeys: [await user.uploadPhoto(photo)], barcode });
}

it('flags barley malt extract in a photo without a heading', async () => {
  const response = await submitPhoto(await server.signIn(), glutenPhoto);

  expect(response.json()).toMatchObject({
    outcome: 'contains',
    verdict: 'contains',
    ingredients: ['rice flour', 'barley malt extract'],
    flagged: [{ ingredient: 'barley malt extract' }],
  });
});

it.each([
  ['uses a call for a photo with ingredients', glutenPhoto, 402],
  ['uses no call for a photo without ingredients', blankPhoto, 200],
])('%s', async (_name, photo, expectedNextStatus) => {
  const user = await server.signIn();
  await setUsedCallCount(server.database, user.id, 9);
  await submitPhoto(user, photo);

  expect((await submitPhoto(user, glutenPhoto)).statusCode).toBe(expectedNextStatus);
});

it("does not read another user's photo", async () => {
  const [owner, otherUser] = [await server.signIn(), await server.signIn()];
  const photoKeys = [await owner.uploadPhoto(glutenPhoto)];

  expect((await otherUser.callAi('/ai/read-label', { photoKeys })).statusCode).toBe(404);
});

it.each([0, 4])('refuses %i photos', async (length) => {
  const user = await server.signIn();
  const photoKeys = Array.from({ length }, () => randomUUID());

  expect((await user.callAi('/ai/read-label', { photoKeys })).statusCode).toBe(400);
});

describe('with a barcode', () => {
  it('shares the warning with other users', async () => {
    await submitPhoto(await server.signIn(), glutenPhoto, '012345678905');
    const response = await (await server.signIn()).get('/products/0012345678905');

    expect(response.json()).toMatchObject({ verdict: 'contains', sourceScanCount: 1 });
  });

  it("keeps the user's earlier submission when the photo is unreadable", async () => {
    const user = await server.signIn();
    await submitPhoto(user, glutenPhoto, '4006381333931');
    await submitPhoto(user, blankPhoto, '4006381333931');

    expect((await user.get('/products/4006381333931')).json().verdict).toBe('contains');
  });

  it('refuses a wrong check digit', async () => {
    const response = await submitPhoto(await server.signIn(), glutenPhoto, '4006381333932');

    expect(response.json().code).toBe('invalid_request');
  });
});
