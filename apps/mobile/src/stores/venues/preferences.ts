import { DINING_CARD_LANGUAGES, type DiningCardLanguage } from '@platesift/domain/venues';
import { z } from 'zod';
import type { StoredValueDefinition } from '../valueStore';

export const DINING_CARD_LANGUAGE: StoredValueDefinition<DiningCardLanguage> = {
  key: 'diningCardLanguage',
  schema: z.enum(DINING_CARD_LANGUAGES),
  defaultValue: 'en',
};
