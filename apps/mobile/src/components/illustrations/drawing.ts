import type { Tone } from '@/theme/colors';

/** The width and height of the coordinate space of every drawing. */
export const DRAWING_SIZE = 64;

export interface Shape {
  /** SVG path data. */
  path: string;
  /** An outline only when absent. */
  fill?: 'background' | 'tint' | 'solid';
  /** Overrides the drawing's tone. */
  tone?: Tone;
}

export interface Drawing {
  tone: Tone;
  /** In painting order. */
  shapes: Shape[];
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function createDotsPath(...centers: [x: number, y: number][]): string {
  return centers.map(([x, y]) => createCirclePath(x, y, 0.3)).join('');
}
