import { createCirclePath, createDotsPath, type Drawing, type Shape } from './drawing';

const BOWL_SHAPES: Shape[] = [
  { path: 'M23 52h18v6H23z', fill: 'background' },
  { path: 'M7 30h50c0 13-10 23-25 23S7 43 7 30z', fill: 'tint' },
  { path: 'M15 37c1.5 4 4 7 8 9' },
];

/** Path data relative to the shape's top point. */
const DROP = 'c2 3 3 4.2 3 6a3 3 0 0 1-6 0c0-1.8 1-3 3-6z';
const OAT_GRAIN = 'c6 4 6 10 1 16c-7-5-7-11-1-16z';

export const FOOD_DRAWINGS = {
  apple: {
    tone: 'danger',
    shapes: [
      { path: 'M32 21c0-5-1-9-4-12', tone: 'primary' },
      { path: 'M33 15c1-7 7-10 14-9c-1 7-7 10-14 9z', fill: 'tint', tone: 'primary' },
      {
        path: 'M32 22c9-6 22-2 22 13c0 11-8 23-15 23c-3 0-4-2-7-2s-4 2-7 2c-7 0-15-12-15-23c0-15 13-19 22-13z',
        fill: 'tint',
      },
      { path: 'M17 36c0-5 2-8 6-9' },
    ],
  },
  beer: {
    tone: 'warning',
    shapes: [
      { path: 'M44 28h6a6 6 0 0 1 6 6v9a6 6 0 0 1-6 6h-6' },
      { path: 'M13 20h31v33a5 5 0 0 1-5 5H18a5 5 0 0 1-5-5z', fill: 'tint' },
      {
        path: 'M15 25a6 6 0 0 1 0-12a8 8 0 0 1 14-3a7 7 0 0 1 12 3a6 6 0 0 1 1 12H27v5a3 3 0 0 1-6 0v-5z',
        fill: 'background',
      },
      { path: 'M21 40v10M28.5 38v12M36 33v17' },
    ],
  },
  bread: {
    tone: 'warning',
    shapes: [
      {
        path: 'M14 29C4 25 7 9 22 9h20c15 0 18 16 8 20v24a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4z',
        fill: 'tint',
      },
      { path: 'M20 25c-8-1-6-10 3-10h18c9 0 11 9 3 10v26H20z', fill: 'background' },
      { path: createDotsPath([28, 25], [37, 30], [27, 37], [36, 43]) },
    ],
  },
  cherries: {
    tone: 'danger',
    shapes: [
      { path: 'M20 35c2-12 7-21 15-28c5 9 9 19 9 31', tone: 'primary' },
      { path: 'M35 7c8-3 16 0 20 8c-8 3-16 0-20-8z', fill: 'tint', tone: 'primary' },
      { path: createCirclePath(19, 45, 11) + createCirclePath(45, 48, 10), fill: 'tint' },
      { path: 'M13.5 45a5.5 5.5 0 0 1 4-5M40 48a5 5 0 0 1 3.5-4.5' },
    ],
  },
  egg: {
    tone: 'warning',
    shapes: [
      {
        path: 'M30 9c9-2 13 5 19 9s10 10 7 18s-7 9-11 15s-13 7-19 3S9 50 8 40s5-11 8-18s6-11 14-13z',
        fill: 'background',
      },
      { path: createCirclePath(32, 33, 11), fill: 'tint' },
      { path: 'M26.5 33a5.5 5.5 0 0 1 5-5.5' },
    ],
  },
  fries: {
    tone: 'warning',
    shapes: [
      { path: 'M19 36l-4-22 7-1 4 23zM38 36l4-24 7 1-4 23z', fill: 'tint' },
      { path: 'M25 38V7h7v31zM32 38V11h7v27z', fill: 'tint' },
      {
        path: 'M13 27h7c2 9 22 9 24 0h7l-5 28a4 4 0 0 1-4 3H22a4 4 0 0 1-4-3z',
        fill: 'tint',
        tone: 'danger',
      },
      { path: createCirclePath(32, 46, 5), fill: 'background', tone: 'danger' },
    ],
  },
  milk: {
    tone: 'neutral',
    shapes: [
      { path: 'M14 24l7-11h22l7 11v34H14z', fill: 'background' },
      { path: 'M37 24l6-11 7 11v34H37zM21 6h22v7H21z', fill: 'tint' },
      { path: 'M14 24h23' },
      { path: `M25.5 36${DROP}`, fill: 'solid' },
    ],
  },
  mushroom: {
    tone: 'accent',
    shapes: [
      { path: 'M26 36h12l3 16a5 5 0 0 1-5 6h-8a5 5 0 0 1-5-6z', fill: 'background' },
      { path: 'M7 33C7 19 18 9 32 9s25 10 25 24a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4z', fill: 'tint' },
      { path: 'M15 28c1.5-5 5-9 10-11' },
      { path: createDotsPath([41, 20], [47, 27], [39, 28]) },
    ],
  },
  oats: {
    tone: 'warning',
    shapes: [
      {
        path: 'M28 59c0-20 1-38 12-51c3-3 9-2 10 3M30 32c4-5 11-4 12 2M33 20c-3-8-12-9-14-3M28 46c-3-8-12-10-14-4',
      },
      {
        path: `M50 11${OAT_GRAIN}M42 34${OAT_GRAIN}M19 17${OAT_GRAIN}M14 42${OAT_GRAIN}`,
        fill: 'tint',
      },
    ],
  },
  onion: {
    tone: 'accent',
    shapes: [
      { path: 'M32 16V5M32 16c-1-4-4-7-7-8M32 16c1-4 4-7 7-8', tone: 'primary' },
      { path: 'M32 16c4 7 21 9 21 23c0 10-9 16-21 16s-21-6-21-16c0-14 17-16 21-23z', fill: 'tint' },
      {
        path: 'M32 16c2 8 10 12 10 23c0 8-4 16-10 16s-10-8-10-16c0-11 8-15 10-23z',
        fill: 'background',
      },
      { path: 'M32 31v16M27 55l-2 4M32 55v5M37 55l2 4' },
    ],
  },
  peas: {
    tone: 'primary',
    shapes: [
      { path: 'M6 53C7 28 26 12 52 13C54 38 34 58 6 53z', fill: 'tint' },
      {
        path:
          createCirclePath(19, 42, 5.5) +
          createCirclePath(29.5, 34, 6) +
          createCirclePath(40, 25, 5.5),
        fill: 'background',
      },
      { path: 'M52 13c1-4 3-6 7-6' },
    ],
  },
  porridge: {
    tone: 'primary',
    shapes: [
      { path: 'M40 25L52 8a2.8 2.8 0 0 1 4.5 3.2L45 28z', fill: 'tint', tone: 'neutral' },
      { path: 'M11 30c1-7 6-10 11-9c3-7 15-7 18-1c7-1 12 3 13 10z', fill: 'tint', tone: 'warning' },
      { path: createDotsPath([21, 26], [30, 21], [35, 25], [44, 25]), tone: 'warning' },
      ...BOWL_SHAPES,
    ],
  },
  sausage: {
    tone: 'danger',
    shapes: [
      { path: 'M15 13l-4-6h7zM51 49l6-3v7z', fill: 'solid' },
      {
        path: 'M8 21a7.5 7.5 0 0 1 15-2c2 12 10 20 22 22a7.5 7.5 0 0 1-2 15C25 53 11 39 8 21z',
        fill: 'tint',
      },
      { path: 'M16 29l5-1M22 39l5-2M32 46l4-3' },
    ],
  },
  soup: {
    tone: 'primary',
    shapes: [
      { path: 'M21 23c-4-5 4-7 0-12M32 23c-5-6 5-10 0-16M43 23c-4-5 4-7 0-12', tone: 'neutral' },
      ...BOWL_SHAPES,
    ],
  },
  soySauce: {
    tone: 'accent',
    shapes: [
      { path: 'M27 14h10v4c0 8 11 13 11 24H16c0-11 11-16 11-24z', fill: 'background' },
      { path: 'M16.5 38h31l.5 4v10a6 6 0 0 1-6 6H22a6 6 0 0 1-6-6V42z', fill: 'tint' },
      { path: `M32 43.5${DROP}`, fill: 'solid' },
      { path: 'M21 7h22l-4 4v4H25v-4z', fill: 'tint', tone: 'danger' },
    ],
  },
} satisfies Record<string, Drawing>;
