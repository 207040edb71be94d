import { describe, expect, it } from 'vitest';
import { isWithinEditDistance } from './edit-distance.ts';

describe('isWithinEditDistance', () => {
  it.each([
    ['almendra', 'almendra', 0],
    ['almendra', 'almenda', 1],
    ['almendra', 'almendrax', 1],
    ['almendra', 'olmendra', 1],
    ['almendra', 'alemndra', 1],
    ['almendra', 'lmendr', 2],
    ['almendra', 'almen', 3],
  ])('finds that %j and %j are %i edits apart', (left, right, editCount) => {
    const smallestCount = [0, 1, 2, 3].find((maxEditCount) =>
      isWithinEditDistance(left, right, maxEditCount),
    );

    expect(smallestCount).toBe(editCount);
  });
});
