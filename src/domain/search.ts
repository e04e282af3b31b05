import type { Issue } from 'src/types/records';
import { foldCharacters, foldText } from './text';

// Issues are immutable, so an edit misses this cache.
const searchableTexts = new WeakMap<Issue, string>();

function getSearchableText(issue: Issue): string {
  let text = searchableTexts.get(issue);
  if (text === undefined) {
    const { number, title, location, description } = issue;
    text = foldCharacters(
      `#${number} ${title} ${location ?? ''} ${description ?? ''}`,
    );
    searchableTexts.set(issue, text);
  }
  return text;
}

/** Keeps the issues that contain every word of `searchText`, in any order. */
export function searchIssues(
  issues: readonly Issue[],
  searchText: string,
): readonly Issue[] {
  const words = foldText(searchText).split(' ').filter(Boolean);
  return words.reduce(
    (matches, word) =>
      matches.filter(issue => getSearchableText(issue).includes(word)),
    issues,
  );
}
