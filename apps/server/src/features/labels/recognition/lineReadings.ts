import type { Language } from '@platesift/domain/labels';
import { chunk, sumBy } from 'es-toolkit';
import type { RecognizeLines } from '../../../services/ocr/types';
import { getWidth, type Interval } from '../../../services/ocr/imaging/geometry';
import { encodePgm, type GrayImage } from '../../../services/ocr/imaging/grayImage';
import { type LineFormat, renderLineImage } from '../../../services/ocr/imaging/lineImage';
import type { TextLine } from '../../../services/ocr/imaging/textLines';
import { isLegible, removeNoiseMarks, type Word } from './words';

interface PositionedWord extends Word, Interval {}

export interface LineReading extends TextLine {
  words: PositionedWord[];
  /** The x coordinates of the sides of printed strokes, in ascending order. */
  strokeEdges: number[];
  isSkipped: boolean;
}

interface LinePass {
  recognizeLines: RecognizeLines;
  image: GrayImage;
  language: Language;
  format: LineFormat;
}

export const STANDARD_FORMAT: LineFormat = { textHeight: 28, glyphWidth: 0.55, minStretch: 1 };
/** Tesseract makes different errors on wider letters. */
export const WIDE_FORMAT: LineFormat = { textHeight: 32, glyphWidth: 0.75, minStretch: 1.3 };

// Lengths of lines, in text heights: 100 is about 150 characters.
const MAX_PASS_LENGTH = 4000;
/** Gravel or fabric yields hundreds of lines, none of which is legible. */
const MAX_ILLEGIBLE_LENGTH = 700;

/** More than the workers, so that a line is prepared while others are read. */
const PARALLEL_LINE_COUNT = 4;

function sumLengths(lines: TextLine[]): number {
  return sumBy(lines, (line) => getWidth(line) / line.textHeight);
}

async function readLine(pass: LinePass, line: TextLine): Promise<LineReading> {
  const { recognizeLines, image, language, format } = pass;
  const lineImage = renderLineImage(image, line, format);
  const ocrLines = await recognizeLines(encodePgm(lineImage), { language, layout: 'line' });
  const words = ocrLines
    .flatMap((ocrLine) => ocrLine.words)
    .map(({ text, confidence, box }) => ({
      text,
      confidence,
      left: lineImage.getPhotoX(box.left),
      right: lineImage.getPhotoX(box.right),
    }));
  return {
    ...line,
    words: removeNoiseMarks(words),
    strokeEdges: lineImage.strokeEdges,
    isSkipped: false,
  };
}

/** Reads `lines` in order. Those that remain when a length limit is reached get no words. */
export async function readLines(
  pass: LinePass,
  lines: TextLine[],
  maxIllegibleLength = MAX_ILLEGIBLE_LENGTH,
): Promise<LineReading[]> {
  const readings: LineReading[] = [];
  const illegibleReadings: LineReading[] = [];
  for (const batch of chunk(lines, PARALLEL_LINE_COUNT)) {
    const batchReadings = await Promise.all(batch.map((line) => readLine(pass, line)));
    readings.push(...batchReadings);
    illegibleReadings.push(...batchReadings.filter(({ words }) => !isLegible(words)));
    if (
      sumLengths(readings) > MAX_PASS_LENGTH ||
      sumLengths(illegibleReadings) > maxIllegibleLength
    )
      break;
  }
  const skippedLines = lines.slice(readings.length);
  return [
    ...readings,
    ...skippedLines.map((line) => ({ ...line, words: [], strokeEdges: [], isSkipped: true })),
  ];
}

export function getWords(readings: LineReading[]): PositionedWord[] {
  return readings.flatMap((reading) => reading.words);
}
