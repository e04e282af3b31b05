import { createEntry, editEntry } from 'src/domain/editing';
import type { Issue } from 'src/types/records';
import { createIssue } from 'test/support/factories';
import { clampEditTimestamps, mergeEntry, mergeRecord } from './mergeRecord';

const original = createEntry('issues', createIssue(), 1000);

function editIssue(changes: Partial<Issue>, now: number) {
  return editEntry('issues', original, changes, now);
}

describe.each(['server', 'device'])('with the later edit on the %s', side => {
  function mergeEdits(earlier: typeof original, later: typeof original) {
    return side === 'server'
      ? mergeRecord('issues', later, earlier)
      : mergeRecord('issues', earlier, later);
  }

  it('keeps the later edit of a field', () => {
    const merged = mergeEdits(
      editIssue({ title: 'Earlier' }, 2000),
      editIssue({ title: 'Later' }, 3000),
    );

    expect(merged.record.title).toBe('Later');
  });

  it('keeps edits of different fields', () => {
    const merged = mergeEdits(
      editIssue({ title: 'Leak' }, 2000),
      editIssue({ location: 'Loft' }, 3000),
    );

    expect(merged.record).toMatchObject({ title: 'Leak', location: 'Loft' });
  });

  it('takes status and completedAt from the same edit', () => {
    const merged = mergeEdits(
      editIssue({ status: 'complete', completedAt: 2000 }, 2000),
      editIssue({ status: 'in_progress' }, 3000),
    );

    expect(merged.record).toMatchObject({
      status: 'in_progress',
      completedAt: null,
    });
  });

  it('lets a deletion win over a later edit', () => {
    const merged = mergeEdits(
      editIssue({ deleted: true }, 2000),
      editIssue({ title: 'Later' }, 3000),
    );

    expect(merged.record.deleted).toBe(true);
  });
});

it('keeps an entry dirty while it has an edit that the server lacks', () => {
  const entry = mergeEntry(
    'issues',
    original,
    editIssue({ title: 'New' }, 2000),
  );

  expect(entry).toMatchObject({
    record: { title: 'New' },
    syncState: 'dirty',
    hasSynced: true,
  });
});

it('marks an entry synced when the server already has its edits', () => {
  const edited = editIssue({ title: 'New' }, 2000);

  expect(mergeEntry('issues', edited, edited).syncState).toBe('synced');
});

it('clamps only the timestamps that lie in the future', () => {
  const editedAt = clampEditTimestamps(
    { title: 900.25, location: 5000.5 },
    1000,
  );

  expect(editedAt).toEqual({ title: 900.25, location: 1000.5 });
});
