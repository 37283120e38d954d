import {
  analyzeMealRequestSchema,
  analyzeMealResponseSchema,
  pantryRequestSchema,
  type PantryResponse,
  pantryResponseSchema,
} from '@platesift/domain/contracts/meals';
import type { App } from '../../http/App';
import { aiHeadersSchema, getOperationIdentity } from '../ai/operationIdentity';
import { runAiOperation } from '../ai/runAiOperation';
import { readPhoto } from '../media/photos';
import { analyzeEntry, type MealDependencies } from './mealAnalysis';

async function recognizePantry(
  { mediaStore, foodPhotoRecognizer }: MealDependencies,
  userId: string,
  photoKey: string,
): Promise<PantryResponse> {
  const jpeg = await readPhoto(mediaStore, userId, photoKey);
  return { ingredients: await foodPhotoRecognizer.recognizeFoods(jpeg, 'pantry') };
}

export function registerMealRoutes(app: App, dependencies: MealDependencies): void {
  app.post(
    '/ai/analyze-meal',
    {
      schema: {
        summary: 'Analyze a synced meal or drink',
        headers: aiHeadersSchema,
        body: analyzeMealRequestSchema,
        response: { 200: analyzeMealResponseSchema },
      },
    },
    (request) => analyzeEntry(dependencies, getOperationIdentity(request), request.body.entryId),
  );

  app.post(
    '/ai/pantry',
    {
      schema: {
        summary: 'Recognize the ingredients in a pantry photo',
        headers: aiHeadersSchema,
        body: pantryRequestSchema,
        response: { 200: pantryResponseSchema },
      },
    },
    (request) =>
      runAiOperation(dependencies.database, {
        ...getOperationIdentity(request),
        execute: () => recognizePantry(dependencies, request.account.id, request.body.photoKey),
        isChargeable: ({ ingredients }) => ingredients.length > 0,
      }),
  );
}
