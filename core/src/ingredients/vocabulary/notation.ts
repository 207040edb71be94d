/** Parses "maní/cacahuate, soya" into `[['maní', 'cacahuate'], ['soya']]`. */
export function splitEntries(phrases: string): string[][] {
  return phrases
    .split(',')
    .filter((entry) => entry.trim() !== '')
    .map((entry) => entry.split('/').map((synonym) => synonym.trim()));
}

/** Writes each entry of `heads` before each entry of `tails`, in the notation of `splitEntries`. */
export function combinePhrases(heads: string, tails: string): string {
  const tailEntries = splitEntries(tails);
  return splitEntries(heads)
    .flatMap((headSynonyms) =>
      tailEntries.map((tailSynonyms) =>
        headSynonyms.flatMap((head) => tailSynonyms.map((tail) => `${head} ${tail}`)).join('/'),
      ),
    )
    .join(',');
}
