import { extractTextFromImage } from 'expo-text-extractor';
import type { TextRecognizer } from '../textRecognition';

export const textRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    // Android rejects until Google Play services has downloaded the model.
    const lines = await extractTextFromImage(imageUri).catch(() => null);
    return lines && lines.join('\n');
  },
};
