import type { FoodFamily } from '../../foods';
import type { FodmapGroup } from '../../records';

/**
 * One ingredient as labels name it in English, French, German, Spanish, Italian and Dutch.
 * An entry with no food, family or group only hides the shorter terms inside it.
 */
export interface VocabularyEntry {
  /** Supplies the families and FODMAP groups of a catalog food. */
  foodId?: string;
  family?: FoodFamily;
  fodmapGroup?: FodmapGroup;
  /** Comma-separated whole words or phrases. Plurals in "s" also match. */
  phrases: string;
  /** Space-separated, without diacritics. They match inside German and Dutch compounds. */
  stems?: string;
}
