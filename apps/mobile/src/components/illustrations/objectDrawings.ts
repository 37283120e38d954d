import { createCirclePath, createDotsPath, type Drawing } from './drawing';

export const OBJECT_DRAWINGS = {
  choppingBoard: {
    tone: 'warning',
    shapes: [
      {
        path: 'M26 19v-7a6 6 0 0 1 12 0v7h6a6 6 0 0 1 6 6v27a6 6 0 0 1-6 6H20a6 6 0 0 1-6-6V25a6 6 0 0 1 6-6z',
        fill: 'tint',
      },
      { path: 'M21 34l7-7M22 41l12-12' },
      { path: createDotsPath([32, 12], [41, 41], [35, 47], [43, 50], [27, 51]) },
    ],
  },
  clipboard: {
    tone: 'neutral',
    shapes: [
      {
        path: 'M17 11h30a5 5 0 0 1 5 5v37a5 5 0 0 1-5 5H17a5 5 0 0 1-5-5V16a5 5 0 0 1 5-5z',
        fill: 'background',
      },
      { path: 'M26 6h12a3 3 0 0 1 3 3v7H23V9a3 3 0 0 1 3-3z', fill: 'tint' },
      { path: 'M20 38l8-10 7 7 9-10', tone: 'accent' },
      { path: 'M20 48h24' },
    ],
  },
  jar: {
    tone: 'accent',
    shapes: [
      { path: 'M31 24L43 6a3 3 0 0 1 5 3l-8 15z', fill: 'tint', tone: 'neutral' },
      {
        path: 'M19 28c-3 2-5 4-5 8v16a6 6 0 0 0 6 6h24a6 6 0 0 0 6-6V36c0-4-2-6-5-8z',
        fill: 'tint',
      },
      { path: 'M17 22h30v6H17zM22 37h20v13H22z', fill: 'background' },
      { path: 'M28 43.5h8' },
    ],
  },
  magnifier: {
    tone: 'neutral',
    shapes: [
      { path: 'M38 43l5-5 13 13a3.5 3.5 0 0 1-5 5z', fill: 'solid' },
      { path: createCirclePath(27, 27, 20), fill: 'tint' },
      { path: createCirclePath(27, 27, 14), fill: 'background' },
      { path: 'M19 27a8 8 0 0 1 8-8' },
    ],
  },
  notebook: {
    tone: 'accent',
    shapes: [
      { path: 'M15 7h32a5 5 0 0 1 5 5v41a5 5 0 0 1-5 5H15z', fill: 'tint' },
      { path: 'M26 17h18v13H26z', fill: 'background' },
      { path: 'M11 17h8M11 27h8M11 38h8M11 48h8M31 23.5h8' },
    ],
  },
  packet: {
    tone: 'accent',
    shapes: [
      { path: 'M17 15h30l4 38a5 5 0 0 1-5 5H18a5 5 0 0 1-5-5z', fill: 'tint' },
      { path: 'M16 7h32v8H16zM21 26h22v23H21z', fill: 'background' },
      { path: 'M26 32h12M26 37.5h12M26 43h7' },
    ],
  },
  padlock: {
    tone: 'primary',
    shapes: [
      { path: 'M19 28v-8a13 13 0 0 1 26 0v8h-6v-8a7 7 0 0 0-14 0v8z', fill: 'background' },
      {
        path: 'M18 28h28a6 6 0 0 1 6 6v18a6 6 0 0 1-6 6H18a6 6 0 0 1-6-6V34a6 6 0 0 1 6-6z',
        fill: 'tint',
      },
      { path: `${createCirclePath(32, 40, 3)}M32 43v6`, fill: 'solid' },
    ],
  },
  stethoscope: {
    tone: 'neutral',
    shapes: [
      { path: 'M13 9H8v13a13 13 0 0 0 26 0V9h-5M21 35v8a14 14 0 0 0 28 0v-5' },
      { path: createCirclePath(49, 30, 8), fill: 'tint' },
      {
        path:
          createCirclePath(49, 30, 2) + createCirclePath(14, 9, 1.5) + createCirclePath(28, 9, 1.5),
        fill: 'solid',
      },
    ],
  },
  testTube: {
    tone: 'danger',
    shapes: [
      { path: 'M23 13h18v19H23z', fill: 'background' },
      { path: 'M23 30h18v20a9 9 0 0 1-18 0z', fill: 'tint' },
      { path: 'M21 6h22v7H21z', fill: 'solid' },
      { path: 'M35 22h6M35 38h6M35 46h6' },
    ],
  },
  toaster: {
    tone: 'neutral',
    shapes: [
      { path: 'M20 28V18c-5-2-4-11 3-11h16c7 0 8 9 3 11v10z', fill: 'tint', tone: 'warning' },
      { path: createDotsPath([27, 15], [35, 19], [52, 13], [55, 21], [9, 19]), tone: 'warning' },
      { path: 'M8 54V36a9 9 0 0 1 9-9h28a9 9 0 0 1 9 9v18z', fill: 'background' },
      { path: `M8 49h46v6H8z${createCirclePath(43, 39, 3.5)}`, fill: 'tint' },
      { path: 'M14 55v3M48 55v3M54 38h6M15 42v-4a4 4 0 0 1 4-4' },
    ],
  },
} satisfies Record<string, Drawing>;
