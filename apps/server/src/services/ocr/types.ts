import type { Language } from '@platesift/domain/labels';

/** Pixel coordinates; `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface OcrWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  box: Box;
}

export interface OcrLine {
  words: OcrWord[];
}

export interface OcrOptions {
  language: Language;
  /**
   * `line` is one straight line of dark text, `block` reads rows across the whole image, and
   * `sparse` finds scattered words.
   */
  layout: 'line' | 'block' | 'sparse';
}

/** `image` is an encoded file: JPEG, PNG or PGM. */
export type RecognizeLines = (image: Buffer, options: OcrOptions) => Promise<OcrLine[]>;
