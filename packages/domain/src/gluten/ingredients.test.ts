import { describe, expect, it } from 'vitest';
import { assessLabelText } from './assessLabelText';

function expectOutcome(expectedOutcome: string) {
  return (text: string) => expect(assessLabelText(text).outcome).toBe(expectedOutcome);
}

describe('gluten sources', () => {
  it.each(
    `wheat, barley, rye, spelt, kamut, triticale, malt, brewer’s yeast, semolina, durum, farina,
    couscous, seitan, vital gluten, bulgur, einkorn, emmer, farro, freekeh, khorasan, graham flour,
    matzo meal, atta, rusk, beer, flour, self-raising flour, breadcrumbs, pasta, egg noodles, orzo,
    panko, croutons, biscuit pieces, wafer, malted milk, malt vinegar, all-purpose flour`.split(
      /,\s+/,
    ),
  )('finds %s', (ingredient) => {
    expect(assessLabelText(`Water, ${ingredient}, salt`).outcome).toBe('contains');
  });

  it.each([
    'Fortified wheatflour, butter',
    'Wholewheat flakes, sugar',
    'Hartweizengrieß, Wasser',
    'Wasser, GERSTENmalzextrakt, Hopfen',
    'Dinkelvollkornmehl, Salz',
    'Schweinefleisch, Paniermehl, Salz',
    'Vollkornmehl, Wasser',
    'Zucker, Butterkeksstücke, Kakao',
    'TARWEbloem, water, gist',
    'Water, gerstemout, hop',
    'Bloem, suiker, boter',
    'Farine de _blé_, sucre',
    "Eau, malt d'orge, houblon",
    'Poulet, chapelure, sel',
    'Harina de centeno, agua',
    'Pollo, pan rallado, sal',
    'Semola di grano duro, acqua',
    'Farina tipo 00, acqua, sale',
  ])('finds the source in %j', expectOutcome('contains'));

  it.each([
    'Hummus, pittas, olives',
    'Tomates, lasagnes, bœuf',
    'Azúcar, bizcochos, leche',
    'Zucchero, cialde, cacao',
    'Käsespätzle, Zwiebeln, Salz',
    'Wasser, Brotwürfel, Salz',
    'Kip, eiermie, prei',
    'Suiker, moutsiroop, rijst',
    'Sahne, Browniestückchen, Zucker',
    'Room, biscuitstukjes, suiker',
    'Milk, biscuitcrumb, sugar',
  ])('finds the inflected or compound source in %j', expectOutcome('contains'));

  it.each([
    'Corn, sugar, bar-\nley extract',
    'Zucker, Wei - zenmehl, Salz',
    'Zucker, Hartwei-\nzengrieß, Salz',
    'Sugar, whole-\nwheat flakes',
    'Sugar, bar\u00adley',
    'Water • RYE flour • salt',
    'Rice - flour - sugar',
    'Corn\nFlour\nSalt',
    'Ingredients:\nCorn\nFlour\nSea salt.',
    'Rice\nFlour\nChocolate 2,5% (sugar, cocoa)',
    'Sugar, W H E A T, salt',
    'SUGAR FLOUR BUTTER SALT',
    'Sugar,wheat12%,salt',
    'Sugar, wheat¹, salt',
    'Filling (sugar, paste [nuts, crumb {rye, salt}])',
    'Sauce (water, (salt, barley',
  ])('reads the layout of %j', expectOutcome('contains'));

  it.each([
    'Flour (calcium, iron, niacin), water',
    'Biscuit (contains milk, soya), sugar',
    'Almond biscuits, sugar',
    'Sesame noodles, cucumber',
    'Pasta bean salad, olive oil',
    'Pasta with sauce (tomato, corn starch), cheese',
    'Breadcrumbs (sunflower oil, salt), chicken',
    'Rice flour, flour, salt',
    'Buckwheat flour, wheat flour',
    'Farine de riz et de blé, sel',
    'Buchweizen- und Weizenmehl, Salz',
  ])('is not misled by the words beside the source in %j', expectOutcome('contains'));
});

describe('similar terms', () => {
  it.each([
    'Buckwheat flour, water',
    'Buck-\nwheat flour, water',
    'Goats milk, salt',
    'Sweeteners: maltitol, isomalt; cocoa butter',
    'Sugar, malto-\ndextrin, ethyl maltol',
    'Glutinous rice flour, sugar',
    'Corn gluten meal, salt',
    'Corn semolina, water',
    'Cornflour, gram flour, locust bean flour',
    'Flour blend (rice, potato, tapioca), water',
    'Rice noodles, ginger ale, whey, parsley',
    'Pasta (maize flour, rice flour), tomato',
    'Breadcrumbs (12%) (rice flour, salt), chicken',
    'Flavourings, spices, modified starch, caramel colour, yeast extract',
    'Farine de blé noir, eau',
    'Porc rôti, choux, sucre de canne roux',
    'Eau, graines de moutarde, vinaigre',
    'Vinaigre de vin, moût cuit',
    'Pomodori, un filo di olio, pepe in grani',
    'Kamillebloemen, munt',
    'Bloemkoolroosjes, tomatenpasta, wortel',
    'Maltodextrinpulver, Cookiearoma, Küchenkräuter',
    'Reis, Zucker, Salz. FARRIMIÉ',
    'Semoule de maïs, farine de graines de caroube',
    'Buchweizenmehl, Reisvollkornmehl, Johannisbrotkernmehl',
    'Schweineschmalz, Trägerstoff: Maltodextrin, Kokos geraspelt',
    'Harina de trigo sarraceno, agua',
    'Pasta de cacao, maíz en grano, azúcar',
    'Farina di grano saraceno, farina di semi di lino, lievito di birra',
    'Zonnebloemolie, bloemkool, aardappelzetmeel, rijstebloem, KO-\nKOSNOOTBLOEM',
  ])('does not flag %j', expectOutcome('no_gluten_ingredients'));

  it('explains each common similar term once', () => {
    const { notes } = assessLabelText('Yeast extract, buckwheat, maltodextrin, buckwheat flour');

    expect(notes.map(({ term }) => term)).toEqual(['Yeast extract', 'buckwheat', 'maltodextrin']);
  });
});

describe('uncertain ingredients', () => {
  it.each([
    ['Rolled oats, honey', 'oats'],
    ['Gluten-free oat flour, dates', 'oats'],
    ['Hafervollkornmehl, Zucker', 'oats'],
    ['Havermout, rozijnen', 'oats'],
    ["Farine d'avoine, sucre", 'oats'],
    ['Sugar, wheat glucose syrup', 'processed_derivative'],
    ['Sugar, glucose syrup (from wheat)', 'processed_derivative'],
    ['Sugar, maltodextrin (maize, wheat)', 'processed_derivative'],
    ['Sugar, wheat-derived dextrose', 'processed_derivative'],
    ['Sucre, sirop de glucose de blé', 'processed_derivative'],
    ['Zucker, Weizenglukosesirup', 'processed_derivative'],
    ['Gluten-free wheat starch, water. Gluten free.', 'processed_derivative'],
    ['Wheat starch (gluten free), water', 'processed_derivative'],
    ['Glutenfreie Weizenstärke, Wasser', 'processed_derivative'],
    ['Amido di frumento deglutinato, acqua', 'processed_derivative'],
    ['Rice, soy sauce, sugar', 'unspecified_source'],
    ['Rice, soy sauce (soya), sugar', 'unspecified_source'],
    ['Chicken, teriyaki glaze', 'unspecified_source'],
    ['Lachs, Teriyakisauce', 'unspecified_source'],
    ['Reis, Sojasoße, Zucker', 'unspecified_source'],
    ['Sugar, cereals, cocoa', 'unspecified_source'],
    ['Sugar, wheat-free flour, eggs', 'unspecified_source'],
  ])('flags %j as %s only', (text, kind) => {
    expect(assessLabelText(text).flagged).toMatchObject([{ kind, severity: 'may_contain' }]);
  });

  it.each([
    'Sugar, wheat starch',
    'Glucose syrup, wheat, salt',
    'Sugar, wheat and dextrose',
    'sucre farine de blé dextrose sel',
    'Rice, soy sauce (water, soybeans, wheat, salt)',
  ])('treats the wheat in %j as a source', expectOutcome('contains'));

  it.each([
    'Rice, soy sauce (water, soybeans, salt)',
    'Rice, gluten-free soy sauce',
    'Rice, soy sauce (gluten free)',
  ])('lets the sub-list or claim decide in %j', expectOutcome('no_gluten_ingredients'));
});

describe('OCR misreadings', () => {
  const MISREAD_TEXTS = [
    'Sugar, whcat starch, salt',
    'Sugar, bar1ey, salt',
    'Sugar, balrey, salt',
    'Sugar, biscult, salt',
    'Sugar, rnalt extract, salt',
    'Rolled Cats, honey, salt',
    'Sugar, 0ats, salt',
    'Sugar, whe at starch, salt',
    'Zucker, Welzeneiweiß, Salz',
  ];

  it.each(MISREAD_TEXTS)('warns about %j from OCR', (text) => {
    expect(assessLabelText(text, { source: 'ocr' }).flagged).toMatchObject([
      { kind: 'misreading' },
    ]);
  });

  it.each(MISREAD_TEXTS)('does not match %j fuzzily when typed', (text) => {
    expect(assessLabelText(text).flagged).toEqual([]);
  });

  it('never turns a known word into a gluten term', () => {
    const text = 'Whey, salt, parsley, barely ripe bananas, heat treated meat, maltol, goats milk';

    expect(assessLabelText(text, { source: 'ocr' }).flagged).toEqual([]);
  });
});

describe('typing errors', () => {
  it.each([
    ['Sugar, wheta starch, salt', 'wheta'],
    ['Rice, sugar, mlat extract', 'mlat'],
    ['Chicken, breadcrums, oil', 'breadcrums'],
    ['Rice, soy suace, sugar', 'soy suace'],
    ['Zucker, Wiezenstärke, Salz', 'Wiezenstärke'],
    ['Agua, tirgo, sal', 'tirgo'],
  ])('leaves %j unknown and names %j', (text, expectedTerm) => {
    expect(assessLabelText(text)).toMatchObject({
      outcome: 'unreadable',
      incompleteCause: 'misspelled_term',
      notes: [{ term: expectedTerm }],
    });
  });
});
