import sharp from 'sharp';
import { renderLabelPhoto } from './labelImages';

const PACKAGE_STYLE = { width: 480, fontSize: 52, backgroundColor: '#f4efe2' };
const SHELF_TOPS = [500, 950, 1400];
const TOMATO_RADIUS = 56;

function drawShelf(top: number): string {
  return `<rect y="${top}" width="100%" height="24" fill="#b9bec2"/>`;
}

function drawTomato(centerX: number): string {
  return `<circle cx="${centerX}" cy="${950 - TOMATO_RADIUS}" r="${TOMATO_RADIUS}" fill="url(#skin)"/>`;
}

/** Renders shelves with three tomatoes and a package labeled `packageText`, at upload size. */
export async function renderPantryPhoto(packageText: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <radialGradient id="skin" fx="0.35" fy="0.3">
      <stop offset="0" stop-color="#ffb09a"/>
      <stop offset="0.25" stop-color="#e8321c"/>
      <stop offset="1" stop-color="#96140c"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="#dfe3e5"/>
    ${SHELF_TOPS.map(drawShelf).join('')}
    ${[420, 530, 640].map(drawTomato).join('')}
  </svg>`;
  const packageImage = await renderLabelPhoto(packageText, PACKAGE_STYLE);
  return sharp(Buffer.from(svg))
    .composite([{ input: packageImage, left: 120, top: 260 }])
    .jpeg()
    .toBuffer();
}
