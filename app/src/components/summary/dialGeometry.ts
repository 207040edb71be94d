/** Returns the SVG path and length of a 270° arc, open at the bottom, that fits a square of `size`. */
export function computeDialArc(size: number) {
  const strokeWidth = Math.max(4, size * 0.1);
  const radius = (size - strokeWidth) / 2;
  const center = size / 2;
  const endOffset = radius * Math.SQRT1_2;
  const endY = center + endOffset;
  return {
    strokeWidth,
    path: `M ${center - endOffset} ${endY} A ${radius} ${radius} 0 1 1 ${center + endOffset} ${endY}`,
    length: 1.5 * Math.PI * radius,
  };
}
