import type { CeliacStatus, DietType, IbsPattern } from '@platesift/domain/records';

export const DIET_TYPE_LABELS: Record<DietType, string> = {
  strict: 'Strictly gluten-free',
  reducing: 'Cutting down',
  none: 'No restriction',
};

export const CELIAC_STATUS_LABELS: Record<CeliacStatus, string> = {
  diagnosed: 'Diagnosed',
  tested_negative: 'Tested negative',
  not_tested: 'Not tested',
};

export const IBS_PATTERN_LABELS: Record<IbsPattern, string> = {
  constipation: 'Constipation',
  diarrhea: 'Diarrhoea',
  mixed: 'Mixed',
  unknown: 'Not sure',
};
