import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { printLabel, renderLabelPhoto } from '../../../test/labelImages';
import { createOcrPool } from '../../services/ocr/ocrPool';
import { readLabel } from './readLabel';

const CLEAN_LIST =
  'Ingredients: rice, sugar, cocoa powder,\nsunflower oil, hazelnuts, skimmed milk\npowder, almonds, dried apple, honey, salt.';
const BACKGROUND_COLOR = '#e9dfc8';

const ocrPool = createOcrPool();
afterAll(() => ocrPool.close());

async function printPanel(style = {}, text = 'May contain wheat.') {
  const panelStyle = { width: 320, margin: 20, backgroundColor: BACKGROUND_COLOR, ...style };
  return sharp(await renderLabelPhoto(text, panelStyle));
}

async function readListAbove(panel) {
  const list = await printLabel(CLEAN_LIST, { width: 1200, backgroundColor: BACKGROUND_COLOR });
  const photo = await sharp(list.photo)
    .extend({ bottom: 400, background: BACKGROUND_COLOR })
    .composite([{ input: await panel.toBuffer(), left: 28, top: list.height }])
    .toBuffer();
  return readLabel(ocrPool, [photo]);
}

it.each([35, 90, 180, 270])('finds an advisory at %i degrees to the list', async (degrees) => {
  const panel = (await printPanel()).rotate(degrees, { background: BACKGROUND_COLOR });

  expect((await readListAbove(panel)).outcome).toBe('may_contain');
});

it.each([
  ['as bright as its background', '#ffe600'],
  ['faint', '#d8ceb7'],
])('finds an advisory that is %s', async (_description, textColor) => {
  expect((await readListAbove(await printPanel({ textColor }))).outcome).toBe('may_contain');
});

it('finds an advisory whose underline touches its letters', async () => {
  const underline = { create: { width: 280, height: 3, channels: 3, background: 'black' } };
  const panel = (await printPanel()).composite([{ input: underline, left: 20, top: 41 }]);

  expect((await readListAbove(panel)).outcome).toBe('may_contain');
});

it('does not reassure above a line that is out of focus', async () => {
  expect(await readListAbove((await printPanel()).blur(4))).toMatchObject({
    outcome: 'unreadable',
    incompleteCause: 'low_confidence',
  });
});

it('does not reassure when a word in another color ends the longest row', async () => {
  const list = await printLabel(CLEAN_LIST, { width: 1200, backgroundColor: BACKGROUND_COLOR });
  const { right, top } = list.words.at(-1).box;
  const word = await printPanel({ textColor: '#ffe600', margin: 6, width: 150 }, 'lentils');
  const photo = await sharp(list.photo)
    .composite([{ input: await word.toBuffer(), left: Math.ceil(right), top: Math.round(top) - 6 }])
    .toBuffer();

  expect((await readLabel(ocrPool, [photo])).incompleteCause).toBe('low_confidence');
});

it('does not warn about a sideways claim', async () => {
  const panel = (await printPanel({}, 'Free from wheat')).rotate(90);

  expect((await readListAbove(panel)).outcome).toBe('no_gluten_ingredients');
});
