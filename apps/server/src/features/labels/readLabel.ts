import type { ReadLabelResponse } from '@platesift/domain/contracts/labels';
import { assessLabelText, getStoredAssessment } from '@platesift/domain/gluten';
import type { OcrPool } from '../../services/ocr/ocrPool';
import { combineReadings } from './combineReadings';
import { type PhotoReading, readLabelPhoto } from './readLabelPhoto';

/** Reads the photos of one label as one text, and assesses it with the default diet settings. */
export async function readLabel(ocrPool: OcrPool, photos: Buffer[]): Promise<ReadLabelResponse> {
  const readings: PhotoReading[] = [];
  await ocrPool.runJob(async (engine) => {
    for (const photo of photos) readings.push(await readLabelPhoto(engine, photo));
  });
  const { text, uncertainRanges, incompleteCause } = combineReadings(readings);
  const assessment = assessLabelText(text, { source: 'ocr', incompleteCause });
  return {
    ...getStoredAssessment(assessment),
    outcome: assessment.outcome,
    incompleteCause: assessment.incompleteCause,
    ingredientsText: text,
    uncertainRanges,
  };
}
