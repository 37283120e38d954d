import { getFood, resolveFoodName } from '../../foods';
import { findStepTimers } from '../steps/timers';
import { isQuantityOnly } from './ingredientLine';
import {
  hasQuantity,
  isInstruction,
  isSentence,
  type Line,
  parseLine,
  type SectionName,
} from './lines';
import { type LineMetadata, parseMetadata } from './metadata';

interface RecipeSections extends Record<SectionName, string[]> {
  title: string;
  metadata: LineMetadata[];
}

interface ParserState {
  sections: RecipeSections;
  /** All headings after the first line, including those after the current line. */
  headings: Set<SectionName | null>;
  currentHeading: SectionName | null;
  /** The previous line, if it was part of a step. */
  previousStepLine: Line | null;
}

/** A shorter line was ended by its author, not wrapped by an editor. */
const MIN_WRAPPED_LINE_LENGTH = 50;

function getLineMetadata(line: Line): LineMetadata | null {
  // "Cook 10 minutes." and "3. Cook 10 minutes" are steps.
  const isStep = isInstruction(line) && (line.text.endsWith('.') || /^\d/.test(line.sourceText));
  return isStep ? null : parseMetadata(line.text);
}

/** True for each line of a list without amounts: "Flour", "Eggs". */
function isUnquantifiedIngredient(line: Line | undefined): boolean {
  if (!line || line.hasMarker || hasQuantity(line)) return false;
  return getFood(resolveFoodName(line.text).foodId)?.isIngredient === true;
}

function isTitle(line: Line, nextLine: Line | undefined, state: ParserState): boolean {
  const precedesMetadata = nextLine !== undefined && getLineMetadata(nextLine) !== null;
  if (precedesMetadata && line.heading) return state.headings.has('ingredients');
  if (line.heading || getLineMetadata(line)) return false;
  if (precedesMetadata || state.headings.has('ingredients')) return true;
  if (line.hasMarker || isSentence(line)) return false;
  // The title is not checked for gluten.
  if (isUnquantifiedIngredient(line) && isUnquantifiedIngredient(nextLine)) return false;
  return !hasQuantity(line) || findStepTimers(line.text).length > 0;
}

function selectSection(
  line: Line,
  { sections, headings, currentHeading }: ParserState,
): SectionName {
  if (currentHeading === 'steps' || currentHeading === 'notes') return currentHeading;
  if (currentHeading === null && headings.has('ingredients')) return 'notes';
  if (currentHeading === 'ingredients' && headings.has('steps')) return 'ingredients';

  if (isInstruction(line)) return 'steps';
  if (isSentence(line) || findStepTimers(line.text).length > 0) {
    const isIntroduction =
      !currentHeading && sections.ingredients.length + sections.steps.length === 0;
    if (!isIntroduction) return 'steps';
    // The notes are not checked for gluten, so an ambiguous line becomes an ingredient.
    return /[.!]$/.test(line.text) ? 'notes' : 'ingredients';
  }
  return sections.steps.length === 0 || hasQuantity(line) ? 'ingredients' : 'steps';
}

function continuesStep(line: Line, previousLine: Line | null): boolean {
  if (!previousLine || line.hasMarker || /[.!?:]$/.test(previousLine.text)) return false;
  const isWrapped = previousLine.hasMarker || previousLine.text.length >= MIN_WRAPPED_LINE_LENGTH;
  return isWrapped && !/^\p{Lu}/u.test(line.text);
}

function addIngredientLine(line: Line, ingredients: string[]): void {
  if (line.heading) {
    for (const text of line.text.split(/[,;] /)) ingredients.push(text);
    return;
  }
  // A table copied from a web page has the amount and the name on separate lines.
  const followsQuantity = isQuantityOnly(ingredients.at(-1) ?? '') && !hasQuantity(line);
  ingredients.push(followsQuantity ? `${ingredients.pop()} ${line.text}` : line.text);
}

function addLine(line: Line, state: ParserState): void {
  const { sections, previousStepLine } = state;
  state.previousStepLine = null;

  // The notes after the method are free text, in which "Ingredients" or "Serves 4" mean nothing.
  if (state.currentHeading === 'notes' && (!line.heading || sections.steps.length > 0)) {
    sections.notes.push(line.sourceText);
    return;
  }
  state.currentHeading = line.heading ?? state.currentHeading;
  if (line.text === '') return;

  const section = selectSection(line, state);
  const isMethodLine = section === 'steps' && sections.ingredients.length > 0;
  const metadata =
    isMethodLine && (line.hasMarker || isInstruction(line)) ? null : getLineMetadata(line);
  if (metadata) {
    sections.metadata.push(metadata);
    if (metadata.hasExtraDetail) sections.notes.push(line.text);
  } else if (section === 'steps') {
    const prefix = continuesStep(line, previousStepLine) ? `${sections.steps.pop()} ` : '';
    sections.steps.push(prefix + line.text);
    state.previousStepLine = line;
  } else if (section === 'ingredients') {
    addIngredientLine(line, sections.ingredients);
  } else {
    sections.notes.push(line.text);
  }
}

/** Assigns each line to a section, by the headings or else by the line's wording. */
export function splitSections(sourceLines: string[]): RecipeSections {
  const lines = sourceLines.map(parseLine);
  const state: ParserState = {
    sections: { title: '', metadata: [], ingredients: [], steps: [], notes: [] },
    headings: new Set(lines.slice(1).map((line) => line.heading)),
    currentHeading: null,
    previousStepLine: null,
  };

  lines.forEach((line, index) => {
    if (index === 0 && isTitle(line, lines[1], state)) {
      state.sections.title = line.hasMarker || line.heading ? line.sourceText : line.text;
    } else {
      addLine(line, state);
    }
  });
  return state.sections;
}
