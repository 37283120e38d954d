import { createRequire } from 'node:module';
import { memoize, sumBy } from 'es-toolkit';
import { openSync, type Font } from 'fontkit';
import sharp from 'sharp';
import type { Box } from '../src/services/ocr/types';

export const LABEL_FONT_NAMES = ['DejaVuSans', 'DejaVuSansCondensed', 'DejaVuSerif'] as const;

interface LabelStyle {
  fontName: (typeof LABEL_FONT_NAMES)[number];
  fontSize: number;
  /** The width of the image in pixels, including both margins. */
  width: number;
  margin: number;
  textColor: string;
  backgroundColor: string;
}

export interface PrintedWord {
  text: string;
  /** The offset of the word in the label's text. */
  offset: number;
  box: Box;
}

export interface PrintedLabel {
  photo: Buffer;
  width: number;
  height: number;
  words: PrintedWord[];
}

const DEFAULT_STYLE: LabelStyle = {
  fontName: 'DejaVuSans',
  fontSize: 28,
  width: 800,
  margin: 48,
  textColor: '#1f1a14',
  backgroundColor: '#e9dfc8',
};
const LINE_HEIGHT_RATIO = 1.35;
const BASELINE_RATIO = 0.78;

// Glyphs are drawn as paths from a packaged font, so the image does not depend on system fonts.
const loadFont = memoize((fontName: string) => {
  const fontPath = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fontName}.ttf`);
  return openSync(fontPath) as Font;
});

function drawWord({ text, box }: PrintedWord, { fontName, fontSize }: LabelStyle): string {
  const font = loadFont(fontName);
  const scale = fontSize / font.unitsPerEm;
  const { glyphs, positions } = font.layout(text);
  const paths = glyphs.map((glyph, index) => {
    const x = box.left + scale * sumBy(positions.slice(0, index), ({ xAdvance }) => xAdvance);
    const path = glyph.path.scale(scale, -scale).translate(x, box.top + fontSize * BASELINE_RATIO);
    return `<path d="${path.toSVG()}"/>`;
  });
  return paths.join('');
}

function layOutWords(text: string, style: LabelStyle): PrintedWord[] {
  const { fontName, fontSize, width, margin } = style;
  const font = loadFont(fontName);
  const measureWidth = (run: string) =>
    (font.layout(run).advanceWidth * fontSize) / font.unitsPerEm;
  let left = margin;
  let top = margin;

  return [...text.matchAll(/\S+/g)].map(({ 0: word, index: offset }) => {
    const wordWidth = measureWidth(word);
    if (text[offset - 1] === '\n' || (left > margin && left + wordWidth > width - margin)) {
      left = margin;
      top += fontSize * LINE_HEIGHT_RATIO;
    }
    const box = { left, top, right: left + wordWidth, bottom: top + fontSize };
    left = box.right + measureWidth(' ');
    return { text: word, offset, box };
  });
}

/** Renders `text` as a JPEG with wrapped lines. A line feed starts a new line. */
export async function printLabel(
  text: string,
  styleOverrides: Partial<LabelStyle> = {},
): Promise<PrintedLabel> {
  const style = { ...DEFAULT_STYLE, ...styleOverrides };
  const { margin, textColor, backgroundColor } = style;
  const words = layOutWords(text, style);
  const width = Math.ceil(Math.max(style.width, ...words.map(({ box }) => box.right + margin)));
  const height = Math.ceil((words.at(-1)?.box.bottom ?? margin) + margin);

  const paths = words.map((word) => drawWord(word, style));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${backgroundColor}"/>
    <g fill="${textColor}">${paths.join('')}</g>
  </svg>`;
  return { photo: await sharp(Buffer.from(svg)).jpeg().toBuffer(), width, height, words };
}

export async function renderLabelPhoto(text: string, style?: Partial<LabelStyle>): Promise<Buffer> {
  return (await printLabel(text, style)).photo;
}

export function cropPhoto({ photo, width, height }: PrintedLabel, region: Partial<Box>) {
  const left = Math.round(region.left ?? 0);
  const top = Math.round(region.top ?? 0);
  return sharp(photo)
    .extract({
      left,
      top,
      width: Math.round(region.right ?? width) - left,
      height: Math.round(region.bottom ?? height) - top,
    })
    .toBuffer();
}

/** Erases `words` with white highlights that have soft edges. */
export function addGlare({ photo, width, height }: PrintedLabel, words: PrintedWord[]) {
  const highlights = words.map(
    ({ box }) =>
      `<rect x="${box.left - 4}" y="${box.top - 4}" rx="8"
        width="${box.right - box.left + 8}" height="${box.bottom - box.top + 8}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="blur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="2"/></filter>
    <g fill="white" filter="url(#blur)">${highlights.join('')}</g>
  </svg>`;
  return sharp(photo)
    .composite([{ input: Buffer.from(svg) }])
    .toBuffer();
}
