import { memoize, partition } from 'es-toolkit';
import type { Timestamp } from 'src/types/common';
import type { Issue } from 'src/types/records';
import { BUILT_IN_LOCATIONS, BUILT_IN_TITLES } from './builtInSuggestions';
import { foldText } from './text';

export const MAX_SUGGESTION_COUNT = 8;

export type SuggestionField = 'title' | 'location';

export interface Suggestion {
  text: string;
  /** The folded text after a space, so that every word follows a space. */
  searchText: string;
  /** Zero for a built-in suggestion that the group has not used. */
  useCount: number;
  lastUsedAt: Timestamp;
  lastAssignedIssue: Issue | null;
}

const BUILT_IN_TEXTS = { title: BUILT_IN_TITLES, location: BUILT_IN_LOCATIONS };

// The same defects recur all over a site, whereas the inspector moves on from
// room to room.
const COMPARATORS: Record<
  SuggestionField,
  (first: Suggestion, second: Suggestion) => number
> = {
  title: (first, second) =>
    second.useCount - first.useCount || second.lastUsedAt - first.lastUsedAt,
  location: (first, second) => second.lastUsedAt - first.lastUsedAt,
};

/** Lists the distinct values of `field`, best first, and then the built-ins. */
export function rankSuggestions(
  issues: readonly Issue[],
  field: SuggestionField,
): Suggestion[] {
  const suggestions = new Map<string, Suggestion>();
  const getSuggestion = memoize((text: string): Suggestion => {
    const searchText = ` ${foldText(text)}`;
    const suggestion = suggestions.get(searchText) ?? {
      text,
      searchText,
      useCount: 0,
      lastUsedAt: 0,
      lastAssignedIssue: null,
    };
    suggestions.set(searchText, suggestion);
    return suggestion;
  });

  for (const issue of issues) {
    const text = issue[field];
    if (text === null) {
      continue;
    }
    const suggestion = getSuggestion(text);
    suggestion.useCount += 1;
    if (issue.createdAt >= suggestion.lastUsedAt) {
      suggestion.text = text;
      suggestion.lastUsedAt = issue.createdAt;
    }
    const lastAssignedAt = suggestion.lastAssignedIssue?.createdAt ?? 0;
    if (issue.assigneeId !== null && issue.createdAt >= lastAssignedAt) {
      suggestion.lastAssignedIssue = issue;
    }
  }
  BUILT_IN_TEXTS[field].forEach(text => getSuggestion(text));
  return [...suggestions.values()].sort(COMPARATORS[field]);
}

/**
 * Returns the best suggestions in which each typed word starts a word. Those
 * that begin with the first word come first.
 */
export function findSuggestions(
  rankedSuggestions: readonly Suggestion[],
  typedText: string,
): Suggestion[] {
  const prefixes = foldText(typedText)
    .split(' ')
    .map(word => ` ${word}`);
  const matches = prefixes.reduce(
    (candidates, prefix) =>
      candidates.filter(({ searchText }) => searchText.includes(prefix)),
    rankedSuggestions,
  );
  const [leadingMatches, otherMatches] = partition(matches, ({ searchText }) =>
    searchText.startsWith(prefixes[0]),
  );
  return leadingMatches.concat(otherMatches).slice(0, MAX_SUGGESTION_COUNT);
}
