import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import {
  addGlare,
  cropPhoto,
  type PrintedLabel,
  printLabel,
  renderLabelPhoto,
} from '../../../../test/labelImages';
import { createOcrPool } from '../../../services/ocr/ocrPool';
import { readLabel } from '../readLabel';

const ocrPool = createOcrPool();
afterAll(() => ocrPool.close());

const readPhoto = (photo: Buffer) => readLabel(ocrPool, [photo]);

function findWords({ words }: PrintedLabel, phrase: string) {
  return words.filter(({ text }) => phrase.split(' ').includes(text));
}

describe('a crop that removes the gluten term', () => {
  it.each([
    {
      side: 'top',
      text: 'Ingredients: wheat, rice,\nsugar, cocoa, salt.',
      anchor: 'sugar,',
      margin: -6,
      cause: 'start_missing',
    },
    {
      side: 'left',
      text: 'Ingredients: sugar, cocoa,\nwheat flour, rice, salt.',
      anchor: 'sugar,',
      margin: -8,
      cause: 'start_missing',
    },
    {
      side: 'right',
      text: 'Ingredients: sugar, cocoa, wheat,\nrice, salt.',
      anchor: 'cocoa,',
      margin: 8,
      cause: 'cropped',
    },
    {
      side: 'bottom',
      text: 'Ingredients: sugar, cocoa,\nwheat, salt.',
      anchor: 'cocoa,',
      margin: 8,
      cause: 'end_missing',
    },
    {
      side: 'bottom',
      text: 'Ingredients: sugar, cocoa,\nwheat, salt.',
      anchor: 'cocoa,',
      margin: -5,
      cause: 'end_missing',
    },
    {
      side: 'bottom',
      text: 'Ingredients: sugar, cocoa.\nMay contain wheat.',
      anchor: 'cocoa.',
      margin: 8,
      cause: 'end_missing',
    },
    {
      side: 'bottom',
      text: 'Ingredients: sugar, cocoa.\nMay contain wheat.',
      anchor: 'cocoa.',
      margin: 19,
      cause: 'end_missing',
    },
  ] as const)(
    'is detected at the $side, $margin pixels from $anchor',
    async ({ side, text, anchor, margin, cause }) => {
      const label = await printLabel(text);
      const photo = await cropPhoto(label, {
        [side]: findWords(label, anchor)[0]!.box[side] + margin,
      });

      expect(await readPhoto(photo)).toMatchObject({
        outcome: 'unreadable',
        incompleteCause: cause,
      });
    },
  );
});

it('detects a crop through an advisory that is printed apart from a whole list', async () => {
  const advisory = await printLabel('May contain milk, peanuts\nand wheat.');
  const panels = [
    await renderLabelPhoto('Ingredients: sugar, cocoa powder,\nsunflower oil, salt.'),
    advisory.photo,
  ];
  const photo = await sharp(panels, { join: { across: 1 } })
    .jpeg()
    .toBuffer();
  const bottom = advisory.height + findWords(advisory, 'peanuts')[0]!.box.bottom + 8;

  expect(await readPhoto(await cropPhoto({ ...advisory, photo }, { bottom }))).toMatchObject({
    outcome: 'unreadable',
    incompleteCause: 'end_missing',
  });
});

describe('glare that erases the gluten term', () => {
  it.each([
    ['inside a line', 'Ingredients: sugar, barley, cocoa powder,\nsunflower oil, salt.'],
    [
      'at the end of a line',
      'Ingredients: sugar, cocoa butter, barley,\noil, milk powder, hazelnuts, vanilla, salt.',
    ],
    ['at the start of a line', 'Ingredients: sugar, cocoa powder,\nbarley, sunflower oil, salt.'],
    [
      'down every line',
      'Ingredients: rice, butter, cocoa, milk,\nsunflower oil, salt. barley, vanilla, soya.',
    ],
    ['that fills a line', 'Ingredients: sugar, cocoa powder,\nbarley,\nsunflower oil, salt.'],
  ])('is detected on white paper by the space %s', async (_position, text) => {
    const label = await printLabel(text, { backgroundColor: 'white' });
    const photo = await addGlare(label, findWords(label, 'butter, barley,'));

    expect(await readPhoto(photo)).toMatchObject({ outcome: 'unreadable', incompleteCause: 'gap' });
  });

  it('is detected by its brightness where an advisory followed the list', async () => {
    const label = await printLabel('Ingredients: sugar, cocoa powder, salt.\nMay contain wheat.');
    const photo = await addGlare(label, findWords(label, 'May contain wheat.'));

    expect(await readPhoto(photo)).toMatchObject({ outcome: 'unreadable', incompleteCause: 'gap' });
  });

  it('is marked in the text', async () => {
    const label = await printLabel('Ingredients: sugar, rye, cocoa, salt.');

    expect(await readPhoto(await addGlare(label, findWords(label, 'rye,')))).toMatchObject({
      ingredientsText: 'Ingredients: sugar, … cocoa, salt.',
      uncertainRanges: [{ kind: 'gap', start: 20, end: 21 }],
    });
  });
});
