import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS, MAX_LABEL_TEXT_LENGTH, productScanFieldsSchema } from '../records';
import { assessLabelText } from './assessLabelText';

const OATS_SETTINGS = { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats: true };

describe('results', () => {
  it('flags the whole ingredient with its range and reason', () => {
    expect(assessLabelText('rice flour, barley malt extract').flagged).toEqual([
      {
        ingredient: 'barley malt extract',
        ingredientIndex: 1,
        start: 12,
        end: 31,
        kind: 'source',
        severity: 'contains',
        grain: 'barley',
        reason: 'A source of gluten: barley.',
      },
    ]);
  });

  it('quotes a lone bracketed source with its ingredient', () => {
    const { flagged } = assessLabelText('Pork, starch (_wheat_), salt');

    expect(flagged.map(({ ingredient }) => ingredient)).toEqual(['starch (wheat)']);
  });

  it('highlights only the flagged words of a long list without commas', () => {
    const text =
      'rice sugar salt cocoa honey dates oats raisins figs almonds cashews barley milk cream eggs';

    expect(assessLabelText(text).flagged.map(({ ingredient }) => ingredient)).toEqual([
      'oats',
      'barley',
    ]);
  });

  it('lists the top-level ingredients without the surrounding text', () => {
    const text =
      'Choco bar. INGREDIENTS: _Milk_ choco-\nlate (sugar, cocoa), puffed\nrice 12,5 %, E330. May contain nuts. Store cool.';

    expect(assessLabelText(text).ingredients).toEqual([
      'Milk chocolate (sugar, cocoa)',
      'puffed rice 12,5 %',
      'E330',
    ]);
  });

  it('names the conflict between a source and a claim', () => {
    const { outcome, flagged } = assessLabelText('Wheat flour, figs. Gluten free.');

    expect(outcome).toBe('contains');
    expect(flagged[0]?.reason).toContain('conflicts with the gluten-free claim');
  });

  it('keeps a source that follows more flags than a scan can store', () => {
    const assessment = assessLabelText(`${'oats,'.repeat(MAX_LABEL_TEXT_LENGTH / 5 - 1)}rye`);
    const storedSchema = productScanFieldsSchema.pick({ ingredients: true, flagged: true });

    expect(storedSchema.parse(assessment).flagged.at(-1)?.ingredient).toBe('rye');
  });
});

describe('options', () => {
  it.each([
    ['Rice, salt. Gluten free.', 'unreadable'],
    ['Rice, oats', 'may_contain'],
    ['Rice, barley', 'contains'],
  ])('assesses the partial list %j as %s', (text, expectedOutcome) => {
    expect(assessLabelText(text, { incompleteCause: 'cropped' }).outcome).toBe(expectedOutcome);
  });

  it.each([
    ['Rice, soy sauce', 'likely_free'],
    ['Rice, barley', 'contains'],
    ['Rice. May contain wheat.', 'may_contain'],
    ['', 'unreadable'],
  ])('assesses %j with a confirmed claim as %s', (text, expectedOutcome) => {
    expect(assessLabelText(text, { hasConfirmedClaim: true }).outcome).toBe(expectedOutcome);
  });

  it.each([
    ['Oats, honey. Gluten free.', 'likely_free'],
    ['Gluten-free oats, honey', 'no_gluten_ingredients'],
    ['Gluten-free oats, oat bran', 'may_contain'],
    ['Oats, honey', 'may_contain'],
  ])('assesses %j as %s for a user who eats gluten-free oats', (text, expectedOutcome) => {
    expect(assessLabelText(text, { settings: OATS_SETTINGS }).outcome).toBe(expectedOutcome);
  });
});

describe('truncated typed lists', () => {
  it.each([
    ['Rice, sugar, salt...', 'end_missing'],
    ['Rice, sugar, salt..', 'end_missing'],
    ['Rice, sugar, …', 'end_missing'],
    ['Rice, sugar, salt. . .', 'end_missing'],
    ['Rice, sugar. […]', 'end_missing'],
    ['Rice, ... salt. Gluten free.', 'end_missing'],
    ['Reis, Zucker usw.', 'end_missing'],
    ['Sugar, milk and', 'end_missing'],
    ['Zucchero, amido di', 'end_missing'],
    ['Potatoes, seasoning (salt, onion,', 'end_missing'],
    ['…butter, sugar, salt.', 'start_missing'],
  ])('reports %j as unreadable with the cause %s', (text, incompleteCause) => {
    expect(assessLabelText(text)).toMatchObject({ outcome: 'unreadable', incompleteCause });
  });

  it.each([
    'Rice, sugar, salt,',
    'Milk, vitamins A, D, E',
    'Simply delicious... Ingredients: rice, salt.',
    'Rice, salt. Store in a cool place...',
  ])('accepts %j as complete', (text) => {
    expect(assessLabelText(text).outcome).toBe('no_gluten_ingredients');
  });

  it('flags a source in a truncated list', () => {
    expect(assessLabelText('Sugar, barley, ...').outcome).toBe('contains');
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 20, numRuns: 300 };
  const OTHER_INGREDIENTS = `rice flour; buckwheat; sugar; free range eggs; rolled oats; soy sauce;
    gluten-free tamari; chocolate (cocoa, sugar [may contain nuts]); emulsifier: lecithin; salt 0,5%;
    no added sugar; dairy free spread; glucose syrup; farine de maïs; lait sans lactose; Maisgrieß;
    pasta de cacao; farina di riso; zonnebloemolie; contains 2% or less of: spices`.split(/;\s+/);
  const GLUTEN_INGREDIENTS = `wheat; barley malt extract; rye flour; couscous; breadcrumbs; flour;
    farine de blé; Hartweizengrieß; harina de trigo; semola di grano duro; tarwebloem`.split(
    /;\s+/,
  );
  const STATEMENTS = ['', 'Gluten free.', 'May contain wheat.', 'Free from gluten and milk.'];

  const listArbitrary = fc.array(fc.constantFrom(...OTHER_INGREDIENTS), { minLength: 1 });
  const labelArbitrary = fc
    .tuple(
      listArbitrary,
      fc.subarray(GLUTEN_INGREDIENTS, { maxLength: 1 }),
      fc.constantFrom(...STATEMENTS),
    )
    .map(([list, sources, statement]) => `${[...list, ...sources].join(', ')}. ${statement}`);

  it('never throws, and keeps every range inside the text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...'()[]:,.-\n *&', 'Ingredients', ...OTHER_INGREDIENTS, ...STATEMENTS),
    );
    const property = fc.property(fc.array(fragment, { size: 'medium' }), (fragments) => {
      const text = fragments.join('');
      const { flagged, notes } = assessLabelText(text, { source: 'ocr' });

      const ranges = [...flagged, ...notes];
      expect(
        ranges.filter(({ start, end }) => start < 0 || start >= end || end > text.length),
      ).toEqual([]);
    });

    fc.assert(property, PARAMETERS);
  });

  it('gives the same outcome in any letter case and spacing', () => {
    const whitespace = fc.constantFrom(' ', '   ', '\n', '\r\n', '\t', '\u00a0');
    const property = fc.property(
      labelArbitrary,
      whitespace,
      fc.boolean(),
      (text, space, isUpperCase) => {
        const casedText = isUpperCase ? text.toUpperCase() : text.toLowerCase();
        const variants = [
          casedText.replaceAll(' ', space),
          casedText.replace(/[,.:()-]/g, `${space}$&${space}`),
          casedText.replace(/([,.:]) /g, '$1'),
        ];

        for (const variant of variants) {
          expect(assessLabelText(variant).outcome).toBe(assessLabelText(text).outcome);
        }
      },
    );

    fc.assert(property, PARAMETERS);
  });

  it('gives contains when a gluten ingredient is added to any list', () => {
    const source = fc.constantFrom(...GLUTEN_INGREDIENTS);
    const property = fc.property(
      listArbitrary,
      source,
      fc.nat(),
      fc.constantFrom(...STATEMENTS),
      (list, ingredient, position, statement) => {
        const ingredients = list.toSpliced(position % (list.length + 1), 0, ingredient);

        expect(assessLabelText(`${ingredients.join(', ')}. ${statement}`).outcome).toBe('contains');
      },
    );

    fc.assert(property, PARAMETERS);
  });
});
