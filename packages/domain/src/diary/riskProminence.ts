import type { DietSettings, GlutenRisk } from '../records';

/** Decides whether a risk is shown in color. The settings never change the risk itself. */
export function isRiskProminent(
  glutenRisk: GlutenRisk,
  { dietType, celiacStatus }: DietSettings,
): boolean {
  if (dietType === 'strict' || celiacStatus === 'diagnosed') return true;
  return dietType === 'reducing' && glutenRisk === 'high';
}
