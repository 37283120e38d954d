import { describe, expect, it } from 'vitest';
import { assessLabelText } from './assessLabelText';

function getOutcomeAfterList(statement: string) {
  return assessLabelText(`Rice, sugar, salt. ${statement}`).outcome;
}

describe('declarations', () => {
  it.each([
    'Contains: wheat.',
    'Contains milk, soya and gluten.',
    'Allergens: cereals containing gluten.',
    'May contain nuts, contains wheat.',
    'Contains allergens, including gluten.',
    'Our product is dusted with flour to keep it from sticking.',
    'Served with a sauce sachet (water, wheat).',
    'Enthält Gluten.',
    'Bevat tarwe.',
  ])('reads %j as contains', (statement) => {
    expect(getOutcomeAfterList(statement)).toBe('contains');
  });
});

describe('advisories', () => {
  it.each([
    'May contain wheat.',
    'May contain: milk, soya, barley and nuts.',
    'May contain other cereals (e.g. rye).',
    'May contain cereals.',
    'May contain cereals that contain gluten.',
    'May contain other allergens including gluten, see ingredients in bold.',
    'May contain the following ingredients: wheat, nuts.',
    'Contains traces of gluten.',
    'Packed on a site where wheat is also handled.',
    'Made on equipment shared with wheat, milk and eggs.',
    'Made in a bakery that uses flour.',
    'Wheat may be present.',
    'Allergy advice: wheat may be present.',
    'MAY CONTAIN: MILK. WHEAT. SOY.',
    'Stray wheat grains may be found.',
    'Not tested for gluten.',
    'Fried in the same oil as products containing gluten.',
    'Posible presencia de cereales con gluten.',
    'Not suitable for people with a wheat allergy.',
    'Not suitable for coeliacs.',
    'Gluten free. May contain wheat.',
    'May contain wheat, gluten free.',
    'Traces éventuelles d’orge.',
    'Fabriqué dans un atelier qui utilise du blé.',
    'Kann Sesam und glutenhaltige Getreide enthalten.',
    'Puede contener trazas de cereales que contienen gluten.',
    'Può contenere tracce di glutine.',
    'Kan sporen van tarwe bevatten.',
  ])('reads %j as may contain', (statement) => {
    expect(getOutcomeAfterList(statement)).toBe('may_contain');
  });

  it.each([
    'May',
    'May cont',
    'May contain',
    'May contain traces of',
    'May contain nuts and',
    'May contain nuts,',
    'May contain nuts and wh',
    'May contain nuts, xqzv, milk.',
    'Made in a factory that also handles',
    'Made on shared equipment.',
    'May contain peanuts and other allergens.',
    'Kann Spuren von',
    'Kann Milch und',
    'Kann xqzv enthalten.',
    'May contain peanuts...',
    'Contains milk, soya etc.',
    'Contains:',
    'Contains milk and xqzv.',
  ])('warns about the unreadable allergens of %j', (statement) => {
    expect(getOutcomeAfterList(statement)).toBe('may_contain');
  });

  it.each([
    'May contain nuts.',
    'May contain nut traces.',
    'May contain shell fragments.',
    'Contains milk.',
    'Made in a factory that handles peanuts and sesame.',
    'Not suitable for children under 3.',
    'Peut contenir des traces de fruits à coque.',
    'Kann Spuren von Erdnüssen enthalten.',
    'Kann Sellerie, Senf und Soja enthalten.',
    'Made in a factory free from nuts.',
    'Puede contener huesos.',
    'Kan sporen van noten (amandel) bevatten.',
  ])('ignores %j', (statement) => {
    expect(getOutcomeAfterList(statement)).toBe('no_gluten_ingredients');
  });

  it.each([
    'Chocolate (may contain nuts), wheat flour',
    'Wheat flour, sugar, made in a factory that handles nuts',
    'May contain nuts Ingredients: barley, salt',
    'Sugar. Wheat (may contain nuts), milk',
    'Rice. May contain nuts. Wheat flour, water.',
    'Sugar, contains 2% or less of: salt, rusk',
  ])('does not extend an advisory over the ingredients of %j', (text) => {
    expect(assessLabelText(text).outcome).toBe('contains');
  });
});

describe('claims', () => {
  it.each([
    'Gluten free.',
    'GLUTEN-\nFREE',
    'Gluten - free',
    'Certified gluten-free.',
    'This product is wheat, gluten and dairy free.',
    'Wheat/gluten free.',
    'Gluten free and dairy free.',
    'Free from: gluten, wheat, milk.',
    'Free from wheat, gluten and dairy.',
    'Free from artificial sweeteners, gluten and soya.',
    'Contains no wheat or gluten.',
    'Does not contain gluten.',
    'Allergy advice: gluten free.',
    'Suitable for coeliacs.',
    'Suitable for people intolerant to gluten.',
    'Für Menschen mit Glutenunverträglichkeit geeignet.',
    'These sausages are gluten free.',
    'Not suitable for vegans, gluten free.',
    '100% gluten free.',
    'Gluten: none.',
    'Senza glutine e senza derivati del latte.',
    'Suitable for a gluten-free diet.',
    'Gluten free (less than 20 ppm gluten).',
    'Gluten free. May contain traces of nuts.',
    'Sodium 96mg 64mg\nGluten Nil Nil\nCalcium 240mg',
    'Sans gluten ni lactose.',
    'Gluten- und laktosefrei.',
    'Sin gluten.',
    'Senza glutine.',
    'Glutenvrij.',
  ])('accepts %j for the whole product', (statement) => {
    expect(getOutcomeAfterList(statement)).toBe('likely_free');
  });

  it.each([
    'Rice, gluten-free tamari, salt',
    'Rice, tamari (gluten free), salt',
    'Rice, stock*, salt. *Gluten free',
    'Pork, gluten-free binder, salt',
    'Fish, coating (gluten free), oil',
    'Is this gluten free? Rice, salt',
    'Rice, salt. Probably gluten free.',
    'Riz, sel. Sans gluten ajouté.',
    'Rice, salt. Wheat-free.',
    'Rice, salt. Made with no gluten-containing ingredients.',
    'Rice, salt. Made with gluten-free ingredients.',
    'Rice, salt. Made in a gluten-free facility.',
    'Rice, salt. Try our gluten-free range.',
    'Rice, salt. See our gluten-free products.',
    'Rice, salt. This dish has a gluten-free sauce.',
    'Chicken, gluten and dairy free stock, peas',
    'Rice, salt. Gluten-free options available.',
    'Made with gluten-free tamari. Ingredients: rice, tamari, salt.',
  ])('finds no claim on the product in %j', (text) => {
    expect(assessLabelText(text).outcome).toBe('no_gluten_ingredients');
  });

  it.each([
    'This product is not gluten-free.',
    'Not certified gluten free.',
    'We cannot guarantee that this product is gluten free.',
    'Not suitable for a gluten-free diet.',
    'Gluten free: no',
    'Gluten free? No.',
    'Glutenfrei: nein',
    'Geen glutenvrij product.',
    'Not suitable for vegans or coeliacs.',
    'Déconseillé aux cœliaques.',
    'Not wheat-free.',
    'Not vegan, halal or gluten free.',
    'Neither vegan nor gluten free.',
    'This is not, however, gluten free.',
    'Gluten free (not guaranteed).',
    '99% gluten free.',
    'Presque sans gluten.',
    'No adecuado para celíacos.',
    'Non garantiamo che sia senza glutine.',
    'Very low gluten.',
    'Nicht glutenfrei.',
    "Ce produit n'est pas sans gluten.",
  ])('warns about %j', (statement) => {
    expect(getOutcomeAfterList(statement)).toBe('may_contain');
  });

  it.each([
    'Chocolate without milk, wheat, salt',
    'Chocolate free from milk, barley',
    'No added sugar, wheat flakes and raisins',
    'Barley, free range eggs',
    'Rice, salt. Free from nuts, made with wheat.',
    'Rye and gluten-free oats',
    'Sugar, wheat, dairy free',
    'Water, vital gluten and dairy free cheese',
    'Gluten-free pasta with breadcrumbs',
    'Gluten-free barley malt extract, rice',
    'Rice, barley no artificial colours',
  ])('does not extend a negation to the source in %j', (text) => {
    expect(assessLabelText(text).outcome).toBe('contains');
  });

  it.each([
    'Gluten Free White Bread\nIngredients: water, rice flour, yeast.',
    'Salted Popcorn\nGluten Free • Vegan\nIngredients: popcorn, oil, salt.',
  ])('accepts the claim in the title of %j', (text) => {
    expect(assessLabelText(text).outcome).toBe('likely_free');
  });
});

describe('packet text', () => {
  it.each([
    'For allergens, including cereals containing gluten, see ingredients in bold.',
    'Allergy advice: for allergens including cereals containing gluten see ingredients in bold',
    'Serve with couscous, pasta or rye bread.',
    'Our sauce is lovely with pasta.',
    'Delicious stirred through pasta.',
    'Packed for Acme Ltd, 4 Barley Lane, Leeds.',
    'Protein 1g 0.3g\nFat Trace Trace',
    'Fibres alimentaires Traces 0,04g',
    'Store in a cool, dry place. Best before May 2030. Made in Malta.',
  ])('ignores %j', (statement) => {
    expect(getOutcomeAfterList(statement)).toBe('no_gluten_ingredients');
  });

  it.each([
    '',
    'xq7 ;; lllI ~ rn0 |||',
    'Ingredients:',
    'Gluten free',
    'Gluten free. High protein. Low fat.',
    'Contains milk.',
    'May contain nuts.',
    'Nutrition Facts. Serving size 30 g. Calories 120. Total fat 3 g. Sodium 90 mg. Iron 2%.',
    'No artificial colours or flavours',
    'Calcium 10% Iron 4% Vitamin D 0%',
    'Fat 3.2g, sugars 12g, protein 4g, salt 0.3g',
    'Store in a cool, dry place. Once opened, keep refrigerated.',
    'A delicious crunchy snack made with real cheese. Gluten free.',
    'Add 200 ml of boiling water and stir well.',
    'Mit Wasser und Salz aufkochen.',
    'High in fibre. Low in sugar.',
    'The quick brown fox jumps over the lazy dog',
    'Lorem ipsum dolor sit amet, consectetur adipiscing elit',
  ])('finds no ingredient list in %j', (text) => {
    expect(assessLabelText(text)).toMatchObject({
      outcome: 'unreadable',
      incompleteCause: 'no_ingredient_list',
    });
  });
});

describe('unsupported languages', () => {
  it.each([
    '小麦粉、砂糖、食塩',
    'Мука пшеничная, сахар, соль. Gluten free',
    'Składniki: mąka pszenna, cukier, kakao, sól',
    'Ingredienser: vetemjöl, socker, salt, kakao',
    'Ingredientes: centeio, água, sal, tomate',
    'Ingredientes: arroz, água, sal. Sem glúten.',
    'Složení: pšeničná mouka, voda, sůl',
    'İçindekiler: buğday unu, şeker, kakao',
    'Rice, salt, sugar, 麦',
    'Ingredients: rice, sugar, salt. Kan innehålla spår av vete.',
  ])('does not reassure about %j', (text) => {
    expect(assessLabelText(text)).toMatchObject({
      outcome: 'unreadable',
      incompleteCause: 'unsupported_language',
    });
  });

  it('reads the supported list of a multilingual packet', () => {
    const text = 'Składniki: ryż, cukier, sól. Ingredients: rice, sugar, salt. Состав: рис, сахар.';

    expect(assessLabelText(text).outcome).toBe('no_gluten_ingredients');
  });
});
