import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { createJpeg } from '../../../test/images';
import { MOCK_MODEL_NAME, startVisionModelMock } from '../../../test/visionModelMock';
import { createVisionModelRecognizer } from './visionModelRecognizer';

const UNAVAILABLE_ERROR = { code: 'recognition_unavailable', statusCode: 503 };
const jpeg = await createJpeg(1600, 1200);

async function startMock(response) {
  const mock = await startVisionModelMock(response);
  onTestFinished(mock.close);
  return mock;
}

function startMockWithFoods(foods) {
  return startMock({ content: JSON.stringify({ foods }) });
}

function recognizeFoods(mock, { scene = 'pantry', ...options } = {}) {
  const defaults = { baseUrl: mock.url, modelName: MOCK_MODEL_NAME };
  return createVisionModelRecognizer({ ...defaults, ...options }).recognizeFoods(jpeg, scene);
}

it('resolves names through the catalog and keeps unknown ones', async () => {
  const mock = await startMockWithFoods(['Eggplant', 'Salsify']);

  expect(await recognizeFoods(mock)).toEqual([
    { foodId: 'aubergine', name: 'aubergine' },
    { name: 'salsify' },
  ]);
});

it('drops blank and duplicate names', async () => {
  const mock = await startMockWithFoods(['egg', ' ', '6 Eggs', '']);

  expect(await recognizeFoods(mock)).toEqual([{ foodId: 'egg', name: 'egg' }]);
});

it('returns at most 60 foods', async () => {
  const mock = await startMockWithFoods(range(100).map((index) => `salsify ${index}`));

  expect(await recognizeFoods(mock)).toHaveLength(60);
});

it.each([
  ['Gluten-free pasta', 'pasta'],
  ['GF pizza', 'pizza'],
  ['bread (gluten free)', 'bread'],
])('ignores the gluten-free claim in "%s"', async (name, foodId) => {
  const mock = await startMockWithFoods([name]);

  expect(await recognizeFoods(mock)).toEqual([{ foodId, name: foodId }]);
});

it('sends the photo reduced to 1024 pixels', async () => {
  const mock = await startMockWithFoods([]);

  await recognizeFoods(mock);

  const [, base64] = mock.requests[0].messages[0].content[0].image_url.url.split(',');
  const metadata = await sharp(Buffer.from(base64, 'base64')).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1024, height: 768 });
});

it.each([
  ['pantry', 'fridge or pantry'],
  ['meal', 'dishes and drinks'],
])('prompts with the %s scene and the response schema', async (scene, expectedText) => {
  const mock = await startMockWithFoods([]);

  await recognizeFoods(mock, { scene });

  const [request] = mock.requests;
  const prompt = request.messages[0].content[1].text;
  expect(prompt).toContain(expectedText);
  expect(prompt).toContain(JSON.stringify(request.response_format.json_schema.schema));
});

it.each(['/', '/v1', '/v1/'])('accepts a baseUrl that ends in "%s"', async (suffix) => {
  const mock = await startMockWithFoods(['egg']);

  expect(await recognizeFoods(mock, { baseUrl: mock.url + suffix })).toHaveLength(1);
});

it.each([400, 401, 402, 404, 429, 500, 503])(
  'maps upstream status %i to 503',
  async (statusCode) => {
    const mock = await startMock({ statusCode });

    await expect(recognizeFoods(mock)).rejects.toMatchObject({
      ...UNAVAILABLE_ERROR,
      cause: { code: `HTTP_${statusCode}` },
    });
  },
);

it.each([
  ['prose', 'I can see some eggs.'],
  ['truncated JSON', '{"foods": ["egg", "mi'],
  ['another schema', '{"foods": [{"name": "egg"}]}'],
  ['null', null],
])('rejects content that is %s', async (_description, content) => {
  const mock = await startMock({ content });

  await expect(recognizeFoods(mock)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

it('rejects a response that exceeds timeoutMs', async () => {
  const mock = await startMock({ content: '{"foods": []}', delayMs: 5000 });

  await expect(recognizeFoods(mock, { timeoutMs: 50 })).rejects.toMatchObject({
    ...UNAVAILABLE_ERROR,
    cause: { name: 'TimeoutError' },
  });
});
