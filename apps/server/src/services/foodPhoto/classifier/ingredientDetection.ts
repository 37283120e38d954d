import { clamp, orderBy, range } from 'es-toolkit';
import sharp, { type Region } from 'sharp';
import { measureColorShare } from './colors';
import { CLASS_COUNT, FEATURE_STRIDE, type ImageNetModel } from './efficientNet';
import { getFoodProbability, INGREDIENT_CLASSES, type IngredientClass } from './foodClasses';
import { cropImage, type RgbImage, scaleImage, toRgbImage } from './rgbImage';

/** With 24 cells along the photo's longer side, one item in a refrigerator fills about a window. */
const MAX_GRID_CELLS = 24;
const WINDOW_CELLS = 2;
const CROP_CELLS = 3;
/** Twice the model's stride, so that a crop shows more detail than the feature map had. */
const CELL_PIXELS = 2 * FEATURE_STRIDE;
const CROP_INPUT_PIXELS = 160;

const MIN_WINDOW_PROBABILITY = 0.15;
const MIN_COLOR_SHARE = 0.25;
/** Shelves are white too, so a white food requires a window with almost no other color. */
const MIN_WHITE_FOOD_COLOR_SHARE = 0.9;
const MIN_VERIFIED_SCORE = 0.2;

interface Detection {
  ingredient: IngredientClass;
  region: Region;
  score: number;
}

/** Decodes `jpeg` at a size of whole cells, which bounds the model's time and memory. */
async function decodeToGrid(jpeg: Buffer): Promise<RgbImage> {
  const { width, height } = await sharp(jpeg).metadata();
  const cellsPerPixel = MAX_GRID_CELLS / Math.max(width, height);
  const scaleLength = (length: number): number =>
    Math.max(CROP_CELLS, Math.round(length * cellsPerPixel)) * CELL_PIXELS;
  return toRgbImage(sharp(jpeg).resize(scaleLength(width), scaleLength(height), { fit: 'fill' }));
}

function listWindowRegions({ info }: RgbImage): Region[] {
  const size = WINDOW_CELLS * CELL_PIXELS;
  const listOffsets = (length: number): number[] => range(0, length - size + 1, CELL_PIXELS);
  return listOffsets(info.height).flatMap((top) =>
    listOffsets(info.width).map((left) => ({ left, top, width: size, height: size })),
  );
}

function sortByScore(detections: Detection[]): Detection[] {
  return orderBy(detections, ['score'], ['desc']);
}

function hasExpectedColors(
  image: RgbImage,
  { ingredient: { colors }, region }: Detection,
): boolean {
  const minShare = colors.includes('white') ? MIN_WHITE_FOOD_COLOR_SHARE : MIN_COLOR_SHARE;
  return measureColorShare(image, region, colors) >= minShare;
}

/** Returns, for each ingredient, the most probable window that has the ingredient's colors. */
async function findCandidates(model: ImageNetModel, image: RgbImage): Promise<Detection[]> {
  const modelInput = await scaleImage(image, FEATURE_STRIDE / CELL_PIXELS);
  const allProbabilities = model.classifyWindows(modelInput, WINDOW_CELLS);
  const windows = listWindowRegions(image).map((region, index) => ({
    region,
    probabilities: allProbabilities.subarray(index * CLASS_COUNT, (index + 1) * CLASS_COUNT),
  }));

  return INGREDIENT_CLASSES.flatMap((ingredient) => {
    const detections = windows
      .map(({ region, probabilities }) => ({
        ingredient,
        region,
        score: getFoodProbability(ingredient, probabilities),
      }))
      .filter(({ score }) => score >= MIN_WINDOW_PROBABILITY);
    return sortByScore(detections).find((detection) => hasExpectedColors(image, detection)) ?? [];
  });
}

function getCropRegion({ info }: RgbImage, window: Region): Region {
  const size = CROP_CELLS * CELL_PIXELS;
  const margin = (size - window.width) / 2;
  return {
    left: clamp(window.left - margin, 0, info.width - size),
    top: clamp(window.top - margin, 0, info.height - size),
    width: size,
    height: size,
  };
}

/**
 * Classifies the candidate's crop alone, because a window's features also depend on its neighbors.
 * The resulting score is the geometric mean of both probabilities.
 */
async function verifyCandidate(
  model: ImageNetModel,
  image: RgbImage,
  candidate: Detection,
): Promise<Detection> {
  const crop = await cropImage(image, getCropRegion(image, candidate.region), CROP_INPUT_PIXELS);
  const cropProbability = getFoodProbability(candidate.ingredient, model.classifyImage(crop));
  return { ...candidate, score: Math.sqrt(candidate.score * cropProbability) };
}

function haveOverlappingCrops(first: Region, second: Region): boolean {
  const distance = Math.max(Math.abs(first.left - second.left), Math.abs(first.top - second.top));
  return distance < CROP_CELLS * CELL_PIXELS;
}

/** Non-maximum suppression: one object gets only its most probable name. */
function suppressOverlaps(detections: Detection[]): Detection[] {
  return detections.filter(
    ({ region, score }) =>
      !detections.some(
        (other) => other.score > score && haveOverlappingCrops(region, other.region),
      ),
  );
}

/** Returns the food ids of the unpackaged ingredients in `jpeg`, the most probable first. */
export async function detectIngredients(model: ImageNetModel, jpeg: Buffer): Promise<string[]> {
  const image = await decodeToGrid(jpeg);
  const candidates = await findCandidates(model, image);
  const verifiedCandidates = await Promise.all(
    candidates.map((candidate) => verifyCandidate(model, image, candidate)),
  );
  const detections = verifiedCandidates.filter(({ score }) => score >= MIN_VERIFIED_SCORE);
  return sortByScore(suppressOverlaps(detections)).map(({ ingredient }) => ingredient.foodId);
}
