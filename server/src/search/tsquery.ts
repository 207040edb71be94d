/** The text of a tsquery, or null for a query that is known to match nothing. */
export type Tsquery = string | null;

export function matchAll(operands: Tsquery[]): Tsquery {
  return operands.includes(null) ? null : `(${operands.join('&')})`;
}

export function matchAny(operands: Tsquery[]): Tsquery {
  const satisfiableOperands = operands.filter((operand) => operand !== null);
  return satisfiableOperands.length === 0 ? null : `(${satisfiableOperands.join('|')})`;
}

export function excludeMatches(query: Tsquery, excludedQueries: Tsquery[]): Tsquery {
  if (excludedQueries.includes(query)) return null;
  const exclusion = matchAny(excludedQueries);
  return exclusion === null ? query : matchAll([query, `!${exclusion}`]);
}
