export interface TextRecognizer {
  /** Resolves to the newline-separated text of a local image, or to null if OCR is unavailable. */
  recognizeText(imageUri: string): Promise<string | null>;
}
