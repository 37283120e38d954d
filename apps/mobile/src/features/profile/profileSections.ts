export const PROFILE_SECTION_TITLES = {
  gluten: 'Gluten',
  ibs: 'IBS',
  excluded_ingredients: 'Foods I avoid',
  symptoms: 'Symptoms',
};

export type ProfileSection = keyof typeof PROFILE_SECTION_TITLES;
