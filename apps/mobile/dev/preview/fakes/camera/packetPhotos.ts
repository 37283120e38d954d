import { createJpegUri } from '../jpeg';

const PHOTO_WIDTH = 820;
const PHOTO_HEIGHT = 1600;
/** The center of the scanner's guide frame. */
const LABEL_CENTER_Y = 660;
const CONTENT_WIDTH = 540;
const LABEL_PADDING = 44;
const LONG_TEXT_LENGTH = 250;
const BARCODE_HEIGHT = 220;

export function drawLabelPhoto(text: string): string {
  const fontSize = text.length > LONG_TEXT_LENGTH ? 24 : 32;
  const lineHeight = fontSize * 1.45;

  return createJpegUri(PHOTO_WIDTH, PHOTO_HEIGHT, (context) => {
    context.font = `${fontSize}px "Segoe UI", system-ui`;
    const lines = text.split('\n').flatMap((paragraph) => wrapText(context, paragraph));
    drawBlankLabel(context, lines.length * lineHeight);
    lines.forEach((line, lineIndex) =>
      context.fillText(line, 0, fontSize + lineIndex * lineHeight),
    );
  });
}

/** The bars are decorative and do not encode `digits`. */
export function drawBarcodePhoto(digits: string): string {
  return createJpegUri(PHOTO_WIDTH, PHOTO_HEIGHT, (context) => {
    drawBlankLabel(context, BARCODE_HEIGHT);
    const barHeight = BARCODE_HEIGHT - 50;
    context.lineWidth = barHeight;
    context.setLineDash([...digits].map((digit) => 5 * (1 + (Number(digit) % 3))));
    context.stroke(new Path2D(`M0 ${barHeight / 2}h${CONTENT_WIDTH}`));
    context.font = '40px monospace';
    context.textAlign = 'center';
    context.fillText(digits, CONTENT_WIDTH / 2, BARCODE_HEIGHT);
  });
}

/** Leaves the origin at the top left of the label's content, and the ink color selected. */
function drawBlankLabel(context: CanvasRenderingContext2D, contentHeight: number): void {
  context.translate(PHOTO_WIDTH / 2, LABEL_CENTER_Y);
  const background = context.createRadialGradient(0, 0, 100, 0, 0, PHOTO_WIDTH);
  background.addColorStop(0, '#4d4637');
  background.addColorStop(1, '#161612');
  context.fillStyle = background;
  context.fillRect(-PHOTO_WIDTH / 2, -LABEL_CENTER_Y, PHOTO_WIDTH, PHOTO_HEIGHT);

  context.rotate(-0.012);
  context.translate(-CONTENT_WIDTH / 2, -contentHeight / 2);
  context.fillStyle = '#ece4cd';
  context.roundRect(
    -LABEL_PADDING,
    -LABEL_PADDING,
    CONTENT_WIDTH + 2 * LABEL_PADDING,
    contentHeight + 2 * LABEL_PADDING,
    10,
  );
  context.fill();
  context.fillStyle = context.strokeStyle = '#1f1d18';
}

function wrapText(context: CanvasRenderingContext2D, paragraph: string): string[] {
  const lines: string[] = [];
  let currentLine = '';
  for (const word of paragraph.split(/\s+/)) {
    const extendedLine = `${currentLine} ${word}`.trim();
    if (context.measureText(extendedLine).width <= CONTENT_WIDTH) {
      currentLine = extendedLine;
    } else {
      lines.push(currentLine);
      currentLine = word;
    }
  }
  return [...lines, currentLine];
}
