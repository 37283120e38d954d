import type { Config } from '../config';
import { ApiError } from '../http/ApiError';
import type { FoodPhotoRecognizer } from './foodPhoto/FoodPhotoRecognizer';
import { createOcrPool, type OcrPool } from './ocr/ocrPool';

interface Recognition {
  services: { ocrPool: OcrPool; foodPhotoRecognizer: FoodPhotoRecognizer };
  close(): Promise<void>;
}

/** Starts the real recognition services, which production and development share. */
export async function startRecognition(visionModel: Config['visionModel']): Promise<Recognition> {
  const ocrPool = createOcrPool();
  const foodPhotoRecognizer: FoodPhotoRecognizer = {
    async recognizeFoods() {
      const modelName = visionModel?.modelName ?? 'bundled';
      throw new ApiError('recognition_unavailable', `Model "${modelName}" has no adapter`);
    },
  };
  await ocrPool.warmUp();
  return { services: { ocrPool, foodPhotoRecognizer }, close: () => ocrPool.close() };
}
