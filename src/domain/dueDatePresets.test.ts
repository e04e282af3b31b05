import { getDueDatePresets } from './dueDatePresets';

it('offers the coming Friday early in the week', () => {
  expect(getDueDatePresets('2027-01-04')).toContainEqual({
    label: 'Friday',
    date: '2027-01-08',
  });
});

it('offers no date twice on a Friday', () => {
  const dates = getDueDatePresets('2027-01-08').map(preset => preset.date);

  expect(dates).toEqual([
    '2027-01-08',
    '2027-01-09',
    '2027-01-15',
    '2027-01-22',
    '2027-02-05',
  ]);
});
