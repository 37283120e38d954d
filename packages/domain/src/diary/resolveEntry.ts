import { differenceBy, uniq } from 'es-toolkit';
import { assessMealIngredients, parseMealIngredients, sortBySeverity } from '../meals';
import type {
  AnalysisFields,
  DiaryEntryFields,
  DietSettings,
  FoodReference,
  Macros,
  RiskAssessment,
} from '../records';
import { normalizeText } from '../text';
import { isFoodEntry } from './entryFields';

/** What is known about the food of a meal or drink. */
export interface ResolvedEntry extends RiskAssessment {
  ingredients: FoodReference[];
  /** Recognized in the photo, and not among `ingredients`. */
  suggestedIngredients: FoodReference[];
  /** False while the device's parse of the text is the only source. */
  isAssessed: boolean;
  /** Null when the entry was not analyzed or none of its foods was recognized. */
  macros: Macros | null;
  /** True when `macros` omits an unrecognized food. */
  hasPartialMacros: boolean;
}

interface CachedResolution {
  analysis: AnalysisFields | undefined;
  settings: DietSettings;
  resolvedEntry: ResolvedEntry;
}

const PHOTO_ONLY_RISK: RiskAssessment = {
  glutenRisk: 'unknown',
  riskReasons: ['A photo can’t show every ingredient. Describe what you had for a full check.'],
};

// Records are immutable, so an edit creates a new key.
const parsedIngredientsByEntry = new WeakMap<DiaryEntryFields, FoodReference[]>();
const resolutionByEntry = new WeakMap<DiaryEntryFields, CachedResolution>();

/** Identifies a food whether or not it is marked gluten-free. */
export function getIngredientKey({ foodId, name }: FoodReference): string {
  return foodId ?? normalizeText(name);
}

export function formatIngredient({ name, isGlutenFree }: FoodReference): string {
  return isGlutenFree ? `${name} (gluten-free)` : name;
}

export function isUnrecognized({ foodId }: FoodReference): boolean {
  return foodId === undefined;
}

function hasGlutenWarning({ glutenRisk }: RiskAssessment): boolean {
  return glutenRisk === 'high' || glutenRisk === 'possible';
}

/** A warning is shown even if the device's parse of the text is its only source. */
export function isRiskVisible(resolvedEntry: ResolvedEntry): boolean {
  return resolvedEntry.isAssessed || hasGlutenWarning(resolvedEntry);
}

/** An analysis of an earlier text or photo does not apply. */
function getCurrentAnalysis(
  entry: DiaryEntryFields,
  analysis: AnalysisFields | undefined,
): AnalysisFields | undefined {
  return analysis?.analysisRequestId === entry.analysisRequestId ? analysis : undefined;
}

function parseEntryText(entry: DiaryEntryFields): FoodReference[] {
  const ingredients = parsedIngredientsByEntry.get(entry) ?? parseMealIngredients(entry.text);
  parsedIngredientsByEntry.set(entry, ingredients);
  return ingredients;
}

/** True when the entry has a photo and its text, such as "Lunch", names no recognized food. */
export function isPhotoOnly(entry: DiaryEntryFields): boolean {
  return entry.photoKey !== null && parseEntryText(entry).every(isUnrecognized);
}

/** Returns the confirmed ingredients, else those of the current analysis, else undefined. */
export function getStoredIngredients(
  entry: DiaryEntryFields,
  analysis: AnalysisFields | undefined,
): FoodReference[] | undefined {
  if (!isFoodEntry(entry)) return [];
  return entry.confirmedIngredients ?? getCurrentAnalysis(entry, analysis)?.ingredients;
}

export function getEntryIngredients(
  entry: DiaryEntryFields,
  analysis: AnalysisFields | undefined,
): FoodReference[] {
  return getStoredIngredients(entry, analysis) ?? parseEntryText(entry);
}

/** The label engine has read the names that the food catalog lacks, so only warnings are added. */
function combineWithLabelRisk(
  ingredientRisk: RiskAssessment,
  labelRisk: RiskAssessment,
): RiskAssessment {
  const [mostSevereRisk] = sortBySeverity([labelRisk, ingredientRisk]);
  if (mostSevereRisk === labelRisk || !hasGlutenWarning(ingredientRisk)) return labelRisk;
  const labelReasons = labelRisk.glutenRisk === 'low' ? [] : labelRisk.riskReasons;
  return { ...ingredientRisk, riskReasons: uniq([...ingredientRisk.riskReasons, ...labelReasons]) };
}

function assessEntry(
  entry: DiaryEntryFields,
  ingredients: FoodReference[],
  settings: DietSettings,
): RiskAssessment {
  const risk = assessMealIngredients(ingredients, settings);
  if (entry.copiedRisk) return combineWithLabelRisk(risk, entry.copiedRisk);
  const hasNoFinding = risk.glutenRisk === 'low' || ingredients.length === 0;
  return hasNoFinding && isPhotoOnly(entry) ? PHOTO_ONLY_RISK : risk;
}

function getAnalysisMacros({ kcal, proteinG, carbsG, fatG }: AnalysisFields): Macros | null {
  if (kcal === null || proteinG === null || carbsG === null || fatG === null) return null;
  return { kcal, proteinG, carbsG, fatG };
}

function resolveMacros(
  { copiedMacros }: DiaryEntryFields,
  ingredients: FoodReference[],
  analysis: AnalysisFields | undefined,
): Pick<ResolvedEntry, 'macros' | 'hasPartialMacros'> {
  if (copiedMacros)
    return { macros: copiedMacros, hasPartialMacros: ingredients.some(isUnrecognized) };
  const macros = analysis && getAnalysisMacros(analysis);
  if (!macros) return { macros: null, hasPartialMacros: false };
  return { macros, hasPartialMacros: analysis.ingredients.some(isUnrecognized) };
}

/** Assesses a meal or drink under the current `settings`. Returns null for the other types. */
export function resolveEntry(
  entry: DiaryEntryFields,
  analysis: AnalysisFields | undefined,
  settings: DietSettings,
): ResolvedEntry | null {
  if (!isFoodEntry(entry)) return null;
  const cached = resolutionByEntry.get(entry);
  if (cached?.settings === settings && cached.analysis === analysis) return cached.resolvedEntry;

  const currentAnalysis = getCurrentAnalysis(entry, analysis);
  const ingredients = getEntryIngredients(entry, analysis);
  const photoIngredients = currentAnalysis?.suggestedIngredients ?? [];
  const resolvedEntry = {
    ingredients,
    suggestedIngredients: differenceBy(photoIngredients, ingredients, getIngredientKey),
    isAssessed: Boolean(currentAnalysis ?? entry.confirmedIngredients ?? entry.copiedRisk),
    ...assessEntry(entry, ingredients, settings),
    ...resolveMacros(entry, ingredients, currentAnalysis),
  };
  resolutionByEntry.set(entry, { analysis, settings, resolvedEntry });
  return resolvedEntry;
}
