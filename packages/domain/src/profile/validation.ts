import {
  MAX_EXCLUDED_INGREDIENT_COUNT,
  MAX_SYMPTOM_NAME_LENGTH,
  MAX_TRACKED_SYMPTOM_COUNT,
} from '../records';
import { getTrackedSymptoms, type ProfileAnswers, profileAnswersSchema } from './answers';
import { addTypedIngredients } from './excludedIngredients';
import { splitNames } from './nameLists';
import { addTypedSymptoms } from './symptoms';

/** Below the stored limit, because a typed name is one ingredient and appears on a chip. */
const MAX_TYPED_INGREDIENT_LENGTH = 60;

export type NameInput = 'ingredientInput' | 'symptomInput';

interface NameRules {
  noun: string;
  maxLength: number;
  maxCount: number;
  /** Returns the length of the list after adding the names in `text`. */
  countItems: (answers: ProfileAnswers, text: string) => number;
}

const NAME_RULES: Record<NameInput, NameRules> = {
  ingredientInput: {
    noun: 'food',
    maxLength: MAX_TYPED_INGREDIENT_LENGTH,
    maxCount: MAX_EXCLUDED_INGREDIENT_COUNT,
    countItems: (answers, text) => addTypedIngredients(answers.excludedIngredients, text).length,
  },
  symptomInput: {
    noun: 'symptom',
    maxLength: MAX_SYMPTOM_NAME_LENGTH,
    maxCount: MAX_TRACKED_SYMPTOM_COUNT,
    countItems: (answers, text) => addTypedSymptoms(getTrackedSymptoms(answers), text).length,
  },
};

function getLimitError(answers: ProfileAnswers, input: NameInput): string | undefined {
  const { noun, maxLength, maxCount, countItems } = NAME_RULES[input];
  if (splitNames(answers[input]).some((name) => name.length > maxLength)) {
    return `Keep the name to ${maxLength} characters or fewer.`;
  }
  if (countItems(answers, answers[input]) > maxCount) {
    return `The list holds up to ${maxCount} ${noun}s. Remove one to add another.`;
  }
  return undefined;
}

/** Returns the reason why the text in `input` cannot be added to its list, if there is one. */
export function getNameInputError(answers: ProfileAnswers, input: NameInput): string | undefined {
  const { noun, countItems } = NAME_RULES[input];
  const text = answers[input];
  if (splitNames(text).length === 0) return `Type the name of a ${noun}.`;
  if (countItems(answers, text) === countItems(answers, '')) return 'That’s already on your list.';
  return getLimitError(answers, input);
}

const REQUIRED_ANSWERS = [
  { name: 'dietType', message: 'Choose one to continue.' },
  { name: 'hasIbs', message: 'Choose one to continue.' },
  { name: 'disclaimerAcceptedAt', message: 'Please accept this to use Platesift.' },
  { name: 'healthDataConsentAt', message: 'We can’t keep your diary without this.' },
] as const;

/** Accepts exactly the answers that `toProfileFields` can convert. */
export const completeAnswersSchema = profileAnswersSchema.superRefine((answers, context) => {
  for (const { name, message } of REQUIRED_ANSWERS) {
    if (answers[name] === null) context.addIssue({ code: 'custom', path: [name], message });
  }
  for (const input of ['ingredientInput', 'symptomInput'] as const) {
    const message = getLimitError(answers, input);
    if (message) context.addIssue({ code: 'custom', path: [input], message });
  }
});
