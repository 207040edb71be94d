/** The mark in a square view box, shared by `BrandMark` and the app icon generator. */
export const brandGeometry = {
  viewBoxSize: 100,
  octagonPath: 'M31.5 5h37L95 31.5v37L68.5 95h-37L5 68.5v-37z',
  octagonStrokeWidth: 7,
  boltPath: 'M57 22 33 54h14.5L43 78l24-33H52.5z',
  boltStrokeWidth: 4,
} as const;
