import { meanBy, medianBy } from 'es-toolkit';
import type { Box } from '../types';
import { getCenterY, getHeight, getWidth, intersectIntervals } from './geometry';

interface Chain {
  glyphs: Box[];
  right: number;
  /** Taken from the last few glyphs, so that the chain follows a curved line. */
  centerY: number;
  glyphHeight: number;
}

const MIN_GLYPH_HEIGHT = 6;
/** The letters of a blurred word merge into one wide component. */
const MAX_GLYPH_ASPECT_RATIO = 10;
// In multiples of the chain's glyph height.
const MAX_HEIGHT_RATIO = 2.1;
const MAX_GAP = 2.2;
const MAX_END_GAP = 1.4;
const MAX_CENTER_OFFSET = 0.55;
const GAP_COST = 0.15;

/** Returns Infinity when `glyph` cannot continue `chain`. */
function getLinkCost(chain: Chain, glyph: Box): number {
  const heightRatio = getHeight(glyph) / chain.glyphHeight;
  if (heightRatio > MAX_HEIGHT_RATIO || heightRatio < 1 / MAX_HEIGHT_RATIO) return Infinity;
  const offset = Math.abs(getCenterY(glyph) - chain.centerY) / chain.glyphHeight;
  if (offset > MAX_CENTER_OFFSET) return Infinity;
  const gap = Math.max(0, glyph.left - chain.right) / chain.glyphHeight;
  // The last term prefers an established line to a chain that a comma or an accent started.
  return offset + gap * GAP_COST + 1 / (chain.glyphs.length + 1);
}

function appendGlyph(chain: Chain, glyph: Box): void {
  chain.glyphs.push(glyph);
  chain.right = Math.max(chain.right, glyph.right);
  chain.centerY = meanBy(chain.glyphs.slice(-4), getCenterY);
  chain.glyphHeight = medianBy(chain.glyphs.slice(-8), getHeight);
}

/** A lone, narrow mark far from the next glyph is usually a piece of the packet's edge. */
function removeOutlierEnds({ glyphs, glyphHeight }: Chain): Box[] {
  const isOutlier = (end: Box | undefined, neighbor: Box | undefined): boolean =>
    end !== undefined &&
    neighbor !== undefined &&
    getWidth(end) < glyphHeight &&
    -getWidth(intersectIntervals(end, neighbor)) > glyphHeight * MAX_END_GAP;
  const start = isOutlier(glyphs[0], glyphs[1]) ? 1 : 0;
  return glyphs.slice(start, isOutlier(glyphs.at(-1), glyphs.at(-2)) ? -1 : undefined);
}

/** Links glyphs of similar height into rows. Each chain is ordered from left to right. */
export function chainGlyphs(glyphs: Box[]): Box[][] {
  const candidates = glyphs
    .filter((glyph) => getHeight(glyph) >= MIN_GLYPH_HEIGHT)
    .filter((glyph) => getWidth(glyph) <= getHeight(glyph) * MAX_GLYPH_ASPECT_RATIO)
    .sort((first, second) => first.left - second.left);
  const chains: Chain[] = [];
  let openChains: Chain[] = [];

  for (const glyph of candidates) {
    openChains = openChains.filter(
      (chain) => glyph.left - chain.right <= chain.glyphHeight * MAX_GAP,
    );
    let bestChain: Chain | undefined;
    let bestCost = Infinity;
    for (const chain of openChains) {
      const cost = getLinkCost(chain, glyph);
      if (cost < bestCost) [bestChain, bestCost] = [chain, cost];
    }
    if (bestChain === undefined) {
      bestChain = { glyphs: [], right: 0, centerY: 0, glyphHeight: 0 };
      chains.push(bestChain);
      openChains.push(bestChain);
    }
    appendGlyph(bestChain, glyph);
  }
  return chains.map(removeOutlierEnds);
}
