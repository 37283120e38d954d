export const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Comma-separated phrases. Case, accents, hyphens and apostrophes are ignored in matching. */
type PhraseList = string;

/** Whitespace-separated words, in one form each; regular inflections are derived. */
type WordList = string;

export interface IngredientTerms {
  wheat: PhraseList;
  barley: PhraseList;
  rye: PhraseList;
  oats: PhraseList;
  gluten: PhraseList;
  /** Wheat unless a `glutenFreeCrop` qualifies it: "flour", but not "rice flour". */
  milledProduct: PhraseList;
  /** The milled products and cereals that are also made from nuts and seeds. */
  groundProduct: PhraseList;
  /** Wheat unless a sub-list or a claim says otherwise: "biscuit", and "almond biscuit" too. */
  wheatFood: PhraseList;
  /** Barley unless a sub-list or a claim says otherwise. */
  barleyFood: PhraseList;
  /** Any grain unless a `glutenFreeCrop` qualifies it. */
  genericCereal: PhraseList;
  /** Often, but not always, made with a gluten grain. */
  unspecifiedSource: PhraseList;
  /** Exempt from allergen labeling when made from wheat (EU 1169/2011, Annex II). */
  derivative: PhraseList;
  starch: PhraseList;
  /** Gluten-free grains, roots and pulses. */
  glutenFreeCrop: PhraseList;
  /** Qualifies only a `groundProduct`: "sesame flour" has no wheat, but "sesame noodles" do. */
  seedCrop: PhraseList;
  /** Allergens other than cereals, and the additives that "free from" lists name. */
  allergen: PhraseList;
  /** Words of a nutrition table that are also ingredients. */
  nutrient: PhraseList;
  flavoring: PhraseList;
  /** Foods whose name includes another term. The longest phrase wins. */
  similarFood: PhraseList;
  // Similar terms that have an explanation.
  buckwheat: PhraseList;
  maltodextrin: PhraseList;
  maltSweetener: PhraseList;
  glutinousRice: PhraseList;
  cornGluten: PhraseList;
  yeastExtract: PhraseList;
}

export interface StatementTerms {
  heading: PhraseList;
  declaration: PhraseList;
  /** Starts an advisory and must be followed by its allergens. */
  advisory: PhraseList;
  /** Starts an advisory that may name no allergen: "made in our factory". */
  advisoryContext: PhraseList;
  /** Follows its allergens: "wheat may be present". */
  trailingAdvisory: PhraseList;
  /** Ends an advisory that an `advisoryContext` term starts: "kann Milch enthalten". */
  advisoryEnding: PhraseList;
  /** Completes an advisory that is not about an allergen: "not suitable for children". */
  audience: PhraseList;
  /** States that the product is not gluten-free. */
  glutenWarning: PhraseList;
  /** Claims other than a negated "gluten". */
  claim: PhraseList;
  /** Makes a claim uncertain or applies it to another product: "gluten-free version available". */
  claimRestriction: PhraseList;
  /** With a `copula`, makes the food of a claim the whole product: "these sausages are gluten-free". */
  demonstrative: PhraseList;
  copula: PhraseList;
  /** Names celiac disease. A sentence that also has a `denial` is a warning. */
  celiac: PhraseList;
  /** Negates the next term. */
  negator: PhraseList;
  /** Negates the list of allergens that follows. */
  listNegator: PhraseList;
  /** Negates the previous term. */
  negatingSuffix: PhraseList;
  /** Reverses a claim that follows. */
  denial: PhraseList;
  /** Names gluten only as an example, when its sentence has an `emphasis` term. */
  allergenReference: PhraseList;
  emphasis: PhraseList;
  serving: PhraseList;
  /** Introduces an ingredient in packet text: "our dates are dusted with flour". */
  inclusion: PhraseList;
  nutrition: PhraseList;
  /** Precedes a nutrient that is not listed as an ingredient: "low in sugar". */
  nutritionClaim: PhraseList;
  /** Starts storage instructions, addresses and similar text. */
  packaging: PhraseList;
  /** Makes the previous word part of an address: "Barley Lane". */
  addressSuffix: PhraseList;
  /** Verbs of cooking instructions, which name foods without listing ingredients. */
  instruction: PhraseList;
  /** Stands for entries that were left out of a list. */
  omission: PhraseList;
  conjunction: PhraseList;
  /** Introduces another food, so it ends the scope of a claim on an ingredient. */
  preposition: PhraseList;
  /** Links a product to its source: the "de" of "farine de riz". */
  connector: PhraseList;
  /** May stand between a product and its source: the "wholegrain" of "rice wholegrain flour". */
  modifier: PhraseList;
  /** Phrases that include another term without its meaning. */
  neutral: PhraseList;
}

export interface Vocabulary {
  ingredients: IngredientTerms;
  statements: StatementTerms;
  /**
   * Parts at which a compound word is split: `stem-` only at its start, `-stem` only at its end.
   * A longer stem protects a shorter one inside it, as "buchweizen" does "weizen".
   */
  compoundStems: WordList;
  /** Ordinary words that are gluten terms in another language, such as the French "moût". */
  homographs: WordList;
}

export interface Lexicon {
  food: WordList;
  /** Adjectives, function words and units, which occur both in ingredient lists and in prose. */
  descriptor: WordList;
  /** Words that occur on packets, but rarely in an ingredient list. */
  prose: WordList;
}

export type Role =
  keyof IngredientTerms | keyof StatementTerms | keyof Lexicon | 'foreign' | 'foreignGrain';
