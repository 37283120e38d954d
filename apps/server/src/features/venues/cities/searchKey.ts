import { normalizeText } from '@platesift/domain/text';

/** Returns the form in which geographic names are compared: "Saint-Étienne" is "st etienne". */
export function getSearchKey(name: string): string {
  return normalizeText(name.replace(/['’.]/g, '').replace(/[\p{P}\p{S}]/gu, ' ')).replace(
    /\b(saint|sankt|sint)\b/g,
    'st',
  );
}
