import type { ReactNode } from 'react';
import { useTheme } from '@/theme/ThemeProvider';

const LIGHT_COLORS = {
  land: '#ECE7DB',
  street: '#F8F5EE',
  road: '#FFFFFF',
  park: '#CFE2C2',
  water: '#B5D3E0',
};
const DARK_COLORS = {
  land: '#1C2421',
  street: '#252E2A',
  road: '#37423C',
  park: '#1C3527',
  water: '#172F3D',
};

/** A fictional town that repeats every 6 km. `transform` maps its meters to pixels. */
export function StreetPattern({ transform }: { transform: string }): ReactNode {
  const colors = useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    <svg width="100%" height="100%" aria-hidden>
      <pattern
        id="streets"
        width="1000"
        height="1000"
        patternUnits="userSpaceOnUse"
        patternTransform={`${transform} rotate(-18)`}
      >
        <rect width="1000" height="1000" fill={colors.land} />
        <path
          d="M0 120h1000M0 400h680M260 640h740M0 860h1000M60 0v1000M260 120v740M480 0v640M680 0v1000M880 400v600"
          stroke={colors.street}
          strokeWidth="30"
        />
      </pattern>
      <pattern
        id="landmarks"
        x="-3000"
        y="-3000"
        width="6000"
        height="6000"
        patternUnits="userSpaceOnUse"
        patternTransform={transform}
      >
        <path
          d="M900 2900l950-300 230 700-950 310zM2500 700l720-230 240 720-720 240zM4300 1900l420-140 130 400-420 140zM3500 5000l650-210 150 460-650 210z"
          fill={colors.park}
          stroke={colors.park}
          strokeWidth="80"
          strokeLinejoin="round"
        />
        <path
          d="M0 4600c900 0 1300 500 2100 300s900-1200 1800-1200 1200 900 2100 900"
          fill="none"
          stroke={colors.water}
          strokeWidth="240"
        />
        <path
          d="M0 2500c2000 0 2600-500 3800-100s1400 100 2200 100M2200 0c0 2000 500 3000 300 4200s-300 1200-300 1800M4200 0c0 1500-400 2200-100 3400s100 1800 100 2600M0 5600c2500 0 3000 300 6000 0M0 1200c2400 1100 3600 0 6000 0"
          fill="none"
          stroke={colors.road}
          strokeWidth="65"
        />
      </pattern>
      <rect width="100%" height="100%" fill="url(#streets)" />
      <rect width="100%" height="100%" fill="url(#landmarks)" />
    </svg>
  );
}
