/** Returns the GS1 modulo-10 check digit of `digits`, which must not include one. */
export function computeCheckDigit(digits: string): number {
  let weightedSum = 0;
  for (let offset = 0; offset < digits.length; offset++) {
    const weight = offset % 2 === 0 ? 3 : 1;
    weightedSum += Number(digits[digits.length - 1 - offset]) * weight;
  }
  return (10 - (weightedSum % 10)) % 10;
}

export function hasValidCheckDigit(digits: string): boolean {
  return computeCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}
