// The mark is a plate with seven sieve holes, centered on the origin.
export const PLATE_RADIUS = 50;
export const PLATE_INNER_RADIUS = 35;
export const HOLE_RADIUS = 5;

const HOLE_DISTANCE = 15;

export const HOLE_CENTERS = [
  { x: 0, y: 0 },
  ...Array.from({ length: 6 }, (_, index) => ({
    x: HOLE_DISTANCE * Math.cos((index * Math.PI) / 3),
    y: HOLE_DISTANCE * Math.sin((index * Math.PI) / 3),
  })),
];
