import { lowerFirst, upperFirst } from 'es-toolkit';
import { type DietType, fodmapGroupSchema, type ProfileFields } from '../records';
import { FODMAP_GROUP_DESCRIPTIONS } from '../sensitivities';
import { isAvoidingGluten } from './answers';

const MAX_LISTED_NAME_COUNT = 3;

export interface SummaryStatement {
  topic: 'gluten' | 'oats' | 'fodmaps' | 'excluded_ingredients' | 'symptoms';
  title: string;
  description: string;
}

const GLUTEN_STATEMENTS: Record<DietType | 'celiac', Omit<SummaryStatement, 'topic'>> = {
  celiac: {
    title: 'Warn you about gluten and traces',
    description: 'With advice for coeliac disease.',
  },
  strict: {
    title: 'Warn you about gluten and traces',
    description: 'With advice for a strict diet.',
  },
  reducing: {
    title: 'Show you where the gluten is',
    description: 'With gentler advice about traces.',
  },
  none: {
    title: 'Keep gluten in the background',
    description: 'It is shown for information only.',
  },
};

/** Leaves an abbreviation such as "GOS" unchanged. */
function uncapitalizeName(name: string): string {
  return /^.[a-z]/.test(name) ? lowerFirst(name) : name;
}

/** Lists the first few of `names` and counts the rest: "Milk, egg, nuts and 2 more". */
export function summarizeNames(names: string[]): string {
  const listedNames = upperFirst(
    names.slice(0, MAX_LISTED_NAME_COUNT).map(uncapitalizeName).join(', '),
  );
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${listedNames} and ${omittedCount} more` : listedNames;
}

function describeGluten({ dietType, celiacStatus }: ProfileFields): SummaryStatement {
  const audience = celiacStatus === 'diagnosed' ? 'celiac' : dietType;
  return { topic: 'gluten', ...GLUTEN_STATEMENTS[audience] };
}

function describeOats(profile: ProfileFields): SummaryStatement | null {
  if (!isAvoidingGluten(profile)) return null;
  return profile.eatsGlutenFreeOats
    ? {
        topic: 'oats',
        title: 'Accept gluten-free oats',
        description: 'Other oats are still flagged.',
      }
    : { topic: 'oats', title: 'Flag all oats', description: 'Even those labelled gluten-free.' };
}

function describeFodmaps({ fodmapGroups }: ProfileFields): SummaryStatement | null {
  if (fodmapGroups.length === 0) return null;
  const groups =
    fodmapGroups.length === fodmapGroupSchema.options.length
      ? 'All six groups'
      : summarizeNames(fodmapGroups.map((group) => FODMAP_GROUP_DESCRIPTIONS[group].label));
  return {
    topic: 'fodmaps',
    title: 'Point out FODMAPs',
    description: `${groups}.`,
  };
}

function describeExclusions({ excludedIngredients }: ProfileFields): SummaryStatement | null {
  if (excludedIngredients.length === 0) return null;
  const names = summarizeNames(excludedIngredients.map(({ name }) => name));
  return {
    topic: 'excluded_ingredients',
    title: 'Highlight the foods you avoid',
    description: `${names}. Left out of suggested recipes.`,
  };
}

function describeSymptoms({ trackedSymptoms }: ProfileFields): SummaryStatement {
  return {
    topic: 'symptoms',
    title: 'Look for links to your symptoms',
    description: `${summarizeNames(trackedSymptoms) || 'Any that you log'}.`,
  };
}

/** Returns what the app does for this profile. Each title continues "Platesift will…". */
export function getSummaryStatements(profile: ProfileFields): SummaryStatement[] {
  return [describeGluten, describeOats, describeFodmaps, describeExclusions, describeSymptoms]
    .map((describeTopic) => describeTopic(profile))
    .filter((statement) => statement !== null);
}
