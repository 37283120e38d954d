import type { ProductScanFields } from '@platesift/domain/records';
import { createLabelScan } from '@platesift/domain/scans';
import { subHours } from 'date-fns';

const SAMPLE_LABELS = [
  {
    productName: 'Honey corn flakes',
    ingredientsText: 'Ingredients: maize, sugar, honey (3%), barley malt extract, salt.',
    hoursAgo: 20,
  },
  {
    productName: 'Brown rice fusilli',
    ingredientsText: 'Ingredients: brown rice flour, water. Gluten-free.',
    hoursAgo: 20.1,
  },
  {
    productName: 'Almond and cranberry bar',
    ingredientsText:
      'Ingredients: almonds, dried cranberries, rice syrup, sunflower oil. May contain wheat.',
    hoursAgo: 94,
  },
  {
    productName: 'Tomato and basil sauce',
    ingredientsText: 'Ingredients: tomatoes, onion, olive oil, garlic, basil, salt.',
    hoursAgo: 165,
  },
  {
    productName: 'Dark soy sauce',
    ingredientsText: 'Ingredients: water, soya beans, wheat flour, salt, sugar.',
    hoursAgo: 331,
  },
];

export function createDemoScans(nowMs: number): ProductScanFields[] {
  return SAMPLE_LABELS.map(({ productName, ingredientsText, hoursAgo }) => ({
    ...createLabelScan({
      ingredientsText,
      source: 'typed',
      incompleteCause: null,
      uncertainRanges: [],
      labelPhotoKeys: [],
      scannedAt: subHours(nowMs, hoursAgo).getTime(),
    }),
    productName,
  }));
}
