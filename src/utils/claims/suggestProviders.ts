import type { ClaimSummary } from '~/store/api';

const MAX_SUGGESTION_COUNT = 5;

export type ProviderSuggestion = Pick<
  ClaimSummary,
  'providerName' | 'providerAddress' | 'category'
>;

function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

/**
 * Returns the providers in `recentClaims` (newest first) whose name contains every typed word.
 * Each has the address and category of its newest claim. A completed entry is not suggested again.
 */
export function suggestProviders(
  recentClaims: ProviderSuggestion[],
  typedValues: { providerName: string; providerAddress: string },
): ProviderSuggestion[] {
  const query = normalizeName(typedValues.providerName);
  const queryWords = query.split(' ');
  const suggestionsByName = new Map<string, ProviderSuggestion>();

  for (const { providerName, providerAddress, category } of recentClaims) {
    const name = normalizeName(providerName);
    if (!suggestionsByName.has(name) && queryWords.every((word) => name.includes(word))) {
      suggestionsByName.set(name, { providerName, providerAddress, category });
    }
  }
  if (typedValues.providerAddress !== '') suggestionsByName.delete(query);

  return [...suggestionsByName.values()].slice(0, MAX_SUGGESTION_COUNT);
}
