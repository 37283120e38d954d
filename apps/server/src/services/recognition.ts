import { createBundledRecognizer } from './foodPhoto/bundledRecognizer';
import type { FoodPhotoRecognizer } from './foodPhoto/FoodPhotoRecognizer';
import {
  createVisionModelRecognizer,
  type VisionModelOptions,
} from './foodPhoto/visionModelRecognizer';
import { createOcrPool, type OcrPool } from './ocr/ocrPool';

interface Recognition {
  services: { ocrPool: OcrPool; foodPhotoRecognizer: FoodPhotoRecognizer };
  close(): Promise<void>;
}

/** Starts the real recognition services, which production and development share. */
export async function startRecognition(
  visionModel: VisionModelOptions | null,
): Promise<Recognition> {
  const ocrPool = createOcrPool();
  const bundledRecognizer = createBundledRecognizer(ocrPool);
  const foodPhotoRecognizer = visionModel
    ? createVisionModelRecognizer(visionModel)
    : bundledRecognizer;
  await ocrPool.warmUp();

  return {
    services: { ocrPool, foodPhotoRecognizer },
    async close() {
      await Promise.all([bundledRecognizer.close(), ocrPool.close()]);
    },
  };
}
