import type { CeliacStatus, DietType } from '../records';

const ADVICE_BY_DIET_TYPE: Record<DietType, string> = {
  strict:
    'Coeliac tests only work while you eat gluten. As you already avoid it, ask a doctor before eating it again.',
  reducing:
    'Coeliac tests only work while you eat gluten. Ask a doctor before cutting down further, or before eating it again.',
  none: 'Coeliac tests only work while you eat gluten. Ask a doctor about a test before cutting it out.',
};

/** Returns null unless the user has said that they were not tested. */
export function getCeliacTestingAdvice({
  dietType,
  celiacStatus,
}: {
  dietType: DietType | null;
  celiacStatus: CeliacStatus | null;
}): string | null {
  return dietType && celiacStatus === 'not_tested' ? ADVICE_BY_DIET_TYPE[dietType] : null;
}
