/** Returns the SVG points of a regular octagon in a 100 by 100 view box, `inset` from its edges. */
export function computeOctagonPoints(inset: number): string {
  const outerMin = inset;
  const outerMax = 100 - inset;
  const cornerSize = (outerMax - outerMin) / (2 + Math.SQRT2);
  const innerMin = outerMin + cornerSize;
  const innerMax = outerMax - cornerSize;
  return [
    [innerMin, outerMin],
    [innerMax, outerMin],
    [outerMax, innerMin],
    [outerMax, innerMax],
    [innerMax, outerMax],
    [innerMin, outerMax],
    [outerMin, innerMax],
    [outerMin, innerMin],
  ].join(' ');
}
