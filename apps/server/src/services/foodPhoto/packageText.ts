import { findFoodsInText, type Food } from '@platesift/domain/foods';
import sharp from 'sharp';
import { OcrTimeoutError } from '../ocr/errors';
import type { OcrPool } from '../ocr/ocrPool';
import type { OcrLine } from '../ocr/types';

const MAX_SIDE_PIXELS = 1600;
/** Textures read as short words, such as "pea" or "ham", with a confidence below this. */
const MIN_WORD_CONFIDENCE = 70;
const MAX_PRODUCT_NAME_WORD_COUNT = 6;

/** A line of an ingredient list, or a row of a nutrition table such as "Salt 0.5g". */
const SMALL_PRINT_PATTERN = /[,:;]|\b(salt|sugars)\s+<?\d{1,2}(\.\d+)?\s?g\b/i;
/** A claim such as "egg-free" or "no added sugar", whose food is not the product. */
const CLAIM_PATTERN =
  /\w+[\s-](free|flavou?r(ed)?)\b|\b(no( added)?|low|reduced|zero) \w+|\b(with(out)?|contains?|free from|in)\b.*/gi;

/** Returns the product that `line` names, which is its last food: jam for "strawberry jam". */
export function findProductFood({ words }: OcrLine): Food | undefined {
  const fullText = words.map(({ text }) => text).join(' ');
  if (words.length > MAX_PRODUCT_NAME_WORD_COUNT || SMALL_PRINT_PATTERN.test(fullText)) {
    return undefined;
  }
  const legibleWords = words.filter(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE);
  const legibleText = legibleWords.map(({ text }) => text).join(' ');
  const food = findFoodsInText(legibleText.replace(CLAIM_PATTERN, '')).at(-1);
  // Preparations, such as "sauce" and "gluten", are not products by themselves.
  return food?.category === 'preparations' ? undefined : food;
}

/** Returns the foods that the packages in `jpeg` name in English. */
export async function readPackageFoods(ocrPool: OcrPool, jpeg: Buffer): Promise<Food[]> {
  try {
    const lines = await ocrPool.runJob(async ({ recognizeLines }) => {
      const image = await sharp(jpeg)
        .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .grayscale()
        .jpeg({ quality: 92 })
        .toBuffer();
      return recognizeLines(image, { language: 'en', layout: 'sparse' });
    });
    return lines.flatMap((line) => findProductFood(line) ?? []);
  } catch (error) {
    // A retry would time out again, and the classifier's result is useful without the text.
    if (error instanceof OcrTimeoutError) return [];
    throw error;
  }
}
