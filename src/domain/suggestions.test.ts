import type { Issue } from 'src/types/records';
import { createIssue } from 'test/support/factories';
import {
  findSuggestions,
  MAX_SUGGESTION_COUNT,
  rankSuggestions,
  type SuggestionField,
} from './suggestions';

/** `history` is in order of creation. */
function rankHistory(
  history: Partial<Issue>[],
  field: SuggestionField = 'title',
) {
  const issues = history.map((fields, index) =>
    createIssue({ ...fields, createdAt: index + 1 }),
  );
  return rankSuggestions(issues.reverse(), field);
}

function findTitles(titles: string[], typedText: string) {
  const ranked = rankHistory(titles.map(title => ({ title })));
  return findSuggestions(ranked, typedText).map(({ text }) => text);
}

it('offers built-in titles to a group with no history', () => {
  expect(findTitles([], '')).toHaveLength(MAX_SUGGESTION_COUNT);
});

it('ranks titles by use count, then by recency, then the built-ins', () => {
  const titles = findTitles(['Twice', 'Twice', 'Older', 'Newer'], '');

  expect(titles.slice(0, 4)).toEqual([
    'Twice',
    'Newer',
    'Older',
    'Paint finish poor',
  ]);
});

it('ranks locations by recency', () => {
  const history = ['Plot 1', 'Plot 1', null, 'Plot 2'].map(location => ({
    location,
  }));

  const [first, second] = rankHistory(history, 'location');

  expect([first.text, second.text]).toEqual(['Plot 2', 'Plot 1']);
});

it('merges spellings that differ in case or accents into the latest', () => {
  expect(findTitles(['facade stained', 'Façade stained'], 'fac')).toEqual([
    'Façade stained',
  ]);
});

it('lists a built-in title once after it has been used', () => {
  expect(findTitles(['Trip hazard'], 'trip')).toEqual(['Trip hazard']);
});

it.each([
  ['Basin tr', ['Basin trap leaks']],
  ['LEAK bas', ['Basin trap leaks']],
  ['asin', []],
  ['.*', []],
])('matches "%s" against the starts of words', (typedText, expectedTitles) => {
  expect(findTitles(['Basin trap leaks'], typedText)).toEqual(expectedTitles);
});

it('puts a title that begins with the typed text first', () => {
  expect(findTitles(['Render cracked'], 'cra')[0]).toBe('Crack in plaster');
});

it('keeps the last assignee of a title that was later used unassigned', () => {
  const history = ['older', 'newer', null].map(assigneeId => ({ assigneeId }));

  const [suggestion] = rankHistory(history);

  expect(suggestion.lastAssignedIssue?.assigneeId).toBe('newer');
});
