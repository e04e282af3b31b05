import { createIssue } from 'test/support/factories';
import { createEntry, editEntry, getChangedFields } from './editing';

const entry = createEntry('issues', createIssue(), 1000);

it('dates only the field group that an edit changes', () => {
  const { editedAt } = editEntry('issues', entry, { title: 'New' }, 2000);

  expect(Math.floor(editedAt.title)).toBe(2000);
  expect(editedAt.location).toBe(entry.editedAt.location);
});

it('dates an edit after the previous one when the clock is behind', () => {
  const { editedAt } = editEntry('issues', entry, { title: 'New' }, 500);

  expect(Math.floor(editedAt.title)).toBe(1001);
});

it('gives two edits in the same millisecond different timestamps', () => {
  const first = editEntry('issues', entry, { title: 'First' }, 2000);
  const second = editEntry('issues', entry, { title: 'Second' }, 2000);

  expect(first.editedAt.title).not.toBe(second.editedAt.title);
});

it('returns the same entry for an edit that changes nothing', () => {
  const { title } = entry.record;

  expect(editEntry('issues', entry, { title }, 2000)).toBe(entry);
});

it('lists only the fields that a form changed', () => {
  const initialValues = { title: 'Crack', location: 'Hall' };

  const changes = getChangedFields(initialValues, {
    title: 'Crack',
    location: 'Lounge',
  });

  expect(changes).toEqual({ location: 'Lounge' });
});
