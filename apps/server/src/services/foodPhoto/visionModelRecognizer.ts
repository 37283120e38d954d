import { resolveFoodName, scanTerms } from '@platesift/domain/foods';
import type { FoodReference } from '@platesift/domain/records';
import { uniqBy } from 'es-toolkit';
import sharp from 'sharp';
import { z } from 'zod';
import { ApiError } from '../../http/ApiError';
import type { FoodPhotoRecognizer, FoodScene } from './FoodPhotoRecognizer';

export interface VisionModelOptions {
  /** The server's address, with or without a final `/v1`. */
  baseUrl: string;
  modelName: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 45_000;
/** Image tokens grow with the pixel count, and must fit a context of 4,096 tokens. */
const MAX_SIDE_PIXELS = 1024;
const MAX_OUTPUT_TOKEN_COUNT = 2048;
const MAX_FOOD_COUNT = 60;

const SCENE_PROMPTS: Record<FoodScene, string> = {
  pantry: 'List the cooking ingredients that are visible in this photo of a fridge or pantry.',
  meal: 'List the dishes and drinks in this photo, followed by their visible ingredients.',
};

// Without length keywords, which some constrained decoders refuse.
const foodListSchema = z.object({ foods: z.array(z.string()) });
const foodListJsonSchema = z.toJSONSchema(foodListSchema, { target: 'openapi-3.0' });

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/** The servers enforce `response_format` without showing it to the model, so it is repeated here. */
function buildPrompt(scene: FoodScene): string {
  return [
    SCENE_PROMPTS[scene],
    'Name each food once, in plain English, without its brand or quantity.',
    'If the photo shows no food, return an empty list.',
    `Answer only with JSON that matches this schema: ${JSON.stringify(foodListJsonSchema)}`,
  ].join('\n');
}

async function buildRequestBody(
  modelName: string,
  jpeg: Buffer,
  scene: FoodScene,
): Promise<string> {
  const image = await sharp(jpeg)
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  const content = [
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` } },
    { type: 'text', text: buildPrompt(scene) },
  ];
  return JSON.stringify({
    model: modelName,
    messages: [{ role: 'user', content }],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'food_list', schema: foodListJsonSchema },
    },
    temperature: 0,
    max_tokens: MAX_OUTPUT_TOKEN_COUNT,
  });
}

async function fetchFoodNames(url: string, body: string, timeoutMs: number): Promise<string[]> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
    // The user's photo goes only to the configured address.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseText = await response.text();
  if (!response.ok) {
    // The log keeps an error's `code` and drops its message.
    throw Object.assign(new Error(response.statusText), { code: `HTTP_${response.status}` });
  }
  const [{ message }] = completionSchema.parse(JSON.parse(responseText)).choices;
  return foodListSchema.parse(JSON.parse(message.content)).foods;
}

/** Only the user may state that a food is gluten-free: a model's guess would lower the risk. */
function removeGlutenFreeClaims(name: string): string {
  return scanTerms(name)
    .filter((term) => term.kind === 'gluten_free')
    .reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end), name);
}

function resolveFoodNames(names: string[]): FoodReference[] {
  const references = names
    .map((name) => resolveFoodName(removeGlutenFreeClaims(name.toLowerCase())))
    .filter(({ name }) => name !== '');
  return uniqBy(references, ({ foodId, name }) => foodId ?? name).slice(0, MAX_FOOD_COUNT);
}

/** Uses the OpenAI-compatible chat completions endpoint of llama.cpp, Ollama or vLLM. */
export function createVisionModelRecognizer({
  baseUrl,
  modelName,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: VisionModelOptions): FoodPhotoRecognizer {
  const url = `${baseUrl.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;

  return {
    async recognizeFoods(jpeg, scene) {
      const body = await buildRequestBody(modelName, jpeg, scene);
      // No upstream status is forwarded: the app signs out on 401 and opens the paywall on 402.
      const names = await fetchFoodNames(url, body, timeoutMs).catch((cause: unknown) => {
        const message = `The vision model returned no valid response within timeoutMs=${timeoutMs}`;
        throw new ApiError('recognition_unavailable', message, { cause });
      });
      return resolveFoodNames(names);
    },
  };
}
