/** Tests whether at most `maxEditCount` insertions, deletions, substitutions or transpositions turn `left` into `right`. */
export function isWithinEditDistance(left: string, right: string, maxEditCount: number): boolean {
  if (Math.abs(left.length - right.length) > maxEditCount) return false;
  if (left === right) return true;
  if (maxEditCount === 0) return false;

  let index = 0;
  while (left[index] === right[index]) index++;
  const matchesAfter = (leftOffset: number, rightOffset: number) =>
    isWithinEditDistance(left.slice(index + leftOffset), right.slice(index + rightOffset), maxEditCount - 1);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    matchesAfter(1, 1) || matchesAfter(1, 0) || matchesAfter(0, 1) || (isTransposed && matchesAfter(2, 2))
  );
}
