import { defaultScoringRules, scoringRulesSchema, type ScoringRules } from '@pilas/core/scoring';
import { useQuery } from '@tanstack/react-query';
import { useAppContext } from './useAppContext';

/** The server's current rules, or the bundled defaults until they arrive and when offline. */
export function useScoringRules(): ScoringRules {
  const { api } = useAppContext();
  const { data: rules } = useQuery({
    queryKey: ['scoringRules'],
    queryFn: ({ signal }) => api.getJson('/scoring-rules', scoringRulesSchema, { signal }),
  });
  return rules ?? defaultScoringRules;
}
