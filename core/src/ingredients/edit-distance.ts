/**
 * Tests whether at most `maxEditCount` insertions, deletions, substitutions or transpositions turn
 * `left` from `leftStart` into `right` from `rightStart`.
 */
export function isWithinEditDistance(
  left: string,
  right: string,
  maxEditCount: number,
  leftStart = 0,
  rightStart = 0,
): boolean {
  if (Math.abs(left.length - leftStart - (right.length - rightStart)) > maxEditCount) return false;

  let leftIndex = leftStart;
  let rightIndex = rightStart;
  while (leftIndex < left.length && left.charCodeAt(leftIndex) === right.charCodeAt(rightIndex)) {
    leftIndex++;
    rightIndex++;
  }
  // The rest of the longer word is within the length difference, which was tested above.
  if (leftIndex === left.length || rightIndex === right.length) return true;
  if (maxEditCount === 0) return false;

  const remainingCount = maxEditCount - 1;
  const isTransposed = left[leftIndex] === right[rightIndex + 1] && left[leftIndex + 1] === right[rightIndex];
  return (
    isWithinEditDistance(left, right, remainingCount, leftIndex + 1, rightIndex + 1) ||
    isWithinEditDistance(left, right, remainingCount, leftIndex + 1, rightIndex) ||
    isWithinEditDistance(left, right, remainingCount, leftIndex, rightIndex + 1) ||
    (isTransposed && isWithinEditDistance(left, right, remainingCount, leftIndex + 2, rightIndex + 2))
  );
}

/** Sets one bit for each distinct letter of `spelling`. */
export function createLetterMask(spelling: string): number {
  let mask = 0;
  for (let index = 0; index < spelling.length; index++) mask |= 1 << (spelling.charCodeAt(index) % 32);
  return mask;
}

/**
 * Counts the letters of `mask` that `otherMask` lacks. An edit introduces at most one, so the count is a
 * lower bound of the edit distance, and rejects most pairs of words without a comparison.
 */
export function countNewLetters(mask: number, otherMask: number): number {
  let count = 0;
  for (let remainingMask = mask & ~otherMask; remainingMask !== 0; remainingMask &= remainingMask - 1)
    count++;
  return count;
}
