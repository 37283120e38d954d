import { intersection, isEqual, pickBy, xor } from 'es-toolkit';
import { z } from 'zod';
import {
  DEFAULT_DIET_SETTINGS,
  dietTypeSchema,
  type FodmapGroup,
  fodmapGroupSchema,
  foodReferenceSchema,
  type ProfileFields,
  profileFieldsSchema,
  symptomNameSchema,
  timestampSchema,
} from '../records';
import { addTypedIngredients } from './excludedIngredients';
import { addTypedSymptoms, getDefaultSymptoms } from './symptoms';

/**
 * The form values of onboarding and of the profile editors, valid or not. Null means not answered.
 * `completeAnswersSchema` adds the required answers and the list limits.
 */
export const profileAnswersSchema = profileFieldsSchema.extend({
  dietType: dietTypeSchema.nullable(),
  hasIbs: z.boolean().nullable(),
  excludedIngredients: z.array(foodReferenceSchema),
  /** Follows the earlier answers while null, which is until the user edits the list. */
  trackedSymptoms: z.array(symptomNameSchema).nullable(),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  healthDataConsentAt: timestampSchema.nullable(),
  /** Typed, but not yet added to `excludedIngredients`. */
  ingredientInput: z.string(),
  /** Typed, but not yet added to `trackedSymptoms`. */
  symptomInput: z.string(),
});
export type ProfileAnswers = z.infer<typeof profileAnswersSchema>;

export const INITIAL_ANSWERS: ProfileAnswers = {
  ...DEFAULT_DIET_SETTINGS,
  dietType: null,
  hasIbs: null,
  fodmapGroups: fodmapGroupSchema.options,
  trackedSymptoms: null,
  hideCalories: false,
  autoAnalyzeMeals: true,
  disclaimerAcceptedAt: null,
  healthDataConsentAt: null,
  ingredientInput: '',
  symptomInput: '',
};

export function isAvoidingGluten({ dietType }: Pick<ProfileAnswers, 'dietType'>): boolean {
  return dietType === 'strict' || dietType === 'reducing';
}

export function getTrackedSymptoms(answers: ProfileAnswers): string[] {
  return answers.trackedSymptoms ?? getDefaultSymptoms(answers);
}

/** The result is in the schema's order, so that equal selections compare as equal. */
export function toggleFodmapGroup(groups: FodmapGroup[], group: FodmapGroup): FodmapGroup[] {
  return intersection(fodmapGroupSchema.options, xor(groups, [group]));
}

/** Resets the answers whose questions are hidden, so that no invisible setting has an effect. */
function resetHiddenAnswers(fields: ProfileFields): ProfileFields {
  return {
    ...fields,
    ...(!isAvoidingGluten(fields) && { eatsGlutenFreeOats: false }),
    ...(!isAvoidingGluten(fields) && !fields.hasIbs && { celiacStatus: null }),
    ...(!fields.hasIbs && { ibsPattern: null, fodmapGroups: [] }),
  };
}

export function toProfileAnswers(profile: ProfileFields): ProfileAnswers {
  const { fodmapGroups } = profile.hasIbs ? profile : INITIAL_ANSWERS;
  return profileAnswersSchema.parse({ ...INITIAL_ANSWERS, ...profile, fodmapGroups });
}

/** Includes names that were typed but not added. Throws if a required answer is missing. */
export function toProfileFields(answers: ProfileAnswers): ProfileFields {
  return resetHiddenAnswers(
    profileFieldsSchema.parse({
      ...answers,
      excludedIngredients: addTypedIngredients(
        answers.excludedIngredients,
        answers.ingredientInput,
      ),
      trackedSymptoms: addTypedSymptoms(getTrackedSymptoms(answers), answers.symptomInput),
    }),
  );
}

/**
 * Applies to `current` only the fields in which `answers` differs from `original`, the profile that
 * the editor opened with. Fields that another device has changed since then keep their values.
 */
export function applyChangedAnswers(
  current: ProfileFields,
  original: ProfileFields,
  answers: ProfileAnswers,
): ProfileFields {
  const changedFields = pickBy(
    toProfileFields(answers),
    (value, name) => !isEqual(value, original[name]),
  );
  return resetHiddenAnswers({ ...current, ...changedFields });
}
