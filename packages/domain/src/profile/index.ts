export {
  applyChangedAnswers,
  getTrackedSymptoms,
  INITIAL_ANSWERS,
  isAvoidingGluten,
  type ProfileAnswers,
  profileAnswersSchema,
  toggleFodmapGroup,
  toProfileAnswers,
  toProfileFields,
} from './answers';
export { getCeliacTestingAdvice } from './celiacTesting';
export {
  addTypedIngredients,
  getCustomIngredients,
  hasExcludedIngredient,
  toggleExcludedIngredient,
} from './excludedIngredients';
export {
  getOnboardingSteps,
  type OnboardingStep,
  onboardingStepSchema,
  VALIDATED_FIELDS_BY_STEP,
} from './steps';
export { getSummaryStatements, summarizeNames, type SummaryStatement } from './summary';
export { addTypedSymptoms, getSuggestedSymptoms, moveSymptom } from './symptoms';
export { completeAnswersSchema, getNameInputError, type NameInput } from './validation';
