import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createJpeg } from '../../../test/images';
import { renderLabelPhoto } from '../../../test/labelImages';
import { createOcrPool } from '../../services/ocr/ocrPool';
import { readLabel } from './readLabel';

const GLUTEN_LIST =
  'Ingredients: rice, sugar, cocoa powder,\nbarley malt extract, sunflower oil, salt.';
const CLEAN_LIST = 'Ingredients: rice, sugar, cocoa powder, salt.';

const ocrPool = createOcrPool();
afterAll(() => ocrPool.close());

const readPhotos = (...photos: Buffer[]) => readLabel(ocrPool, photos);

async function readTexts(...texts: string[]) {
  return readPhotos(...(await Promise.all(texts.map((text) => renderLabelPhoto(text)))));
}

describe('one photo', () => {
  it('accepts a whole list without gluten', async () => {
    expect(await readTexts(CLEAN_LIST)).toMatchObject({
      outcome: 'no_gluten_ingredients',
      ingredientsText: CLEAN_LIST,
      incompleteCause: null,
      uncertainRanges: [],
    });
  });

  it.each([
    ['Ingrédients : sucre, farine de blé, sel.', 'farine de blé'],
    ['Zutaten: Zucker, Hartweizengrieß, Salz.', 'Hartweizengrieß'],
    ['Ingredientes: azúcar, sémola de trigo, sal.', 'sémola de trigo'],
    ['Ingredienti: zucchero, farina di frumento, sale.', 'farina di frumento'],
    ['Ingrediënten: suiker, tarwebloem, zout.', 'tarwebloem'],
  ])('reads "%s" in its language', async (text, ingredient) => {
    expect(await readTexts(text)).toMatchObject({ outcome: 'contains', flagged: [{ ingredient }] });
  });

  it.each([4, 25, 90, 180, 270])('reads a photo that is rotated by %i degrees', async (degrees) => {
    const photo = await sharp(await renderLabelPhoto(GLUTEN_LIST))
      .rotate(degrees)
      .toBuffer();

    expect((await readPhotos(photo)).ingredientsText).toBe(GLUTEN_LIST);
  });

  it.each([
    ['light on dark', { textColor: 'white', backgroundColor: '#301818' }],
    ['faint', { textColor: '#8a8a8a', backgroundColor: '#b8b8b8' }],
    ['small', { fontSize: 12, width: 380, margin: 20 }],
    ['large', { fontSize: 110, width: 3400, margin: 160 }],
  ])('reads print that is %s', async (_name, style) => {
    const photo = await renderLabelPhoto(GLUTEN_LIST, style);

    expect((await readPhotos(photo)).ingredientsText).toBe(GLUTEN_LIST);
  });

  it('leaves the nutrition table out of the text', async () => {
    const label = await readTexts(
      `${CLEAN_LIST}\nNutrition information\nEnergy 390 kcal\nProtein 6 g`,
    );

    expect(label.ingredientsText).toBe(CLEAN_LIST);
  });

  it('keeps an advisory that is printed below the nutrition table', async () => {
    const label = await readTexts(`${CLEAN_LIST}\nEnergy 390 kcal\nProtein 6%\nMay contain wheat.`);

    expect(label.ingredientsText).toBe(`${CLEAN_LIST}\nMay contain wheat.`);
  });

  it('does not interleave the list with the column beside it', async () => {
    const texts = [
      'Ingredients: sugar, rice\nflour, sunflower oil, salt.',
      'Store in a cool place\naway from sunlight.',
    ];
    const columns = await Promise.all(texts.map((text) => renderLabelPhoto(text, { width: 460 })));
    const photo = await sharp(columns, { join: { across: 2 } })
      .jpeg()
      .toBuffer();

    expect((await readPhotos(photo)).ingredients).toEqual([
      'sugar',
      'rice flour',
      'sunflower oil',
      'salt',
    ]);
  });
});

describe('a photo without a legible list', () => {
  it.each([
    [800, 600],
    [1, 1],
    [4000, 1],
  ])('finds no text in a blank photo of %i by %i pixels', async (width, height) => {
    expect(await readPhotos(await createJpeg(width, height))).toMatchObject({
      outcome: 'unreadable',
      incompleteCause: 'no_text',
      ingredientsText: '',
    });
  });

  it('reports a blurred list as illegible', async () => {
    const photo = await sharp(await renderLabelPhoto(GLUTEN_LIST))
      .blur(4)
      .toBuffer();

    expect(await readPhotos(photo)).toMatchObject({
      incompleteCause: 'illegible',
      ingredients: [],
    });
  });

  it.each([
    ['Store in a cool place. Best before: see lid.', 'no_ingredient_list'],
    ['Składniki: mąka ryżowa, cukier, olej słonecznikowy, sól.', 'unsupported_language'],
  ])('explains why "%s" cannot be assessed', async (text, incompleteCause) => {
    expect(await readTexts(text)).toMatchObject({ outcome: 'unreadable', incompleteCause });
  });
});

describe('several photos', () => {
  it('appends the advisory from another panel to the list', async () => {
    expect(await readTexts('May contain wheat.', CLEAN_LIST)).toMatchObject({
      outcome: 'may_contain',
      ingredientsText: `${CLEAN_LIST}\n\nMay contain wheat.`,
    });
  });

  it('accepts a whole list with a whole advisory about other allergens', async () => {
    expect((await readTexts(CLEAN_LIST, 'May contain peanuts.')).outcome).toBe(
      'no_gluten_ingredients',
    );
  });

  it('does not reassure when one of the photos was not read', async () => {
    const label = await readPhotos(await renderLabelPhoto(CLEAN_LIST), await createJpeg());

    expect(label).toMatchObject({ outcome: 'unreadable', incompleteCause: 'low_confidence' });
  });
});
