import { assigneeSchema, issueSchema, parseChanges } from './schemas';

it.each([
  [
    { title: '  Basin\u00A0 trap\nleaks\u200B ' },
    { title: 'Basin trap leaks' },
  ],
  [{ title: 'Cafe\u0301 door' }, { title: 'Café door' }],
  [{ title: 'x'.repeat(120) }, { title: 'x'.repeat(120) }],
  [{ location: '   ' }, { location: null }],
  [
    { description: '\uFEFFFill.\r\n\r\nSand.\r' },
    { description: 'Fill.\n\nSand.' },
  ],
  [{ dueDate: '2028-02-29' }, { dueDate: '2028-02-29' }],
])('normalises the issue fields %j', (changes, expected) => {
  expect(parseChanges(issueSchema, changes)).toEqual(expected);
});

it.each([
  ['a blank title', { title: ' \u200B ' }, 'Enter a title.'],
  ['a long title', { title: 'x'.repeat(121) }, 'Use 120 characters or fewer.'],
  [
    'a long location',
    { location: 'x'.repeat(201) },
    'Use 200 characters or fewer.',
  ],
  [
    'a long description',
    { description: 'x'.repeat(5001) },
    'Use 5,000 characters or fewer.',
  ],
  ['an impossible date', { dueDate: '2027-02-29' }, 'Choose a valid date.'],
  [
    'an instant as the date',
    { dueDate: '2027-01-08T00:00Z' },
    'Choose a valid date.',
  ],
])('refuses %s', (_, changes, userMessage) => {
  expect(() => parseChanges(issueSchema, changes)).toThrow(
    expect.objectContaining({ userMessage }),
  );
});

it.each([
  [' Site@Example.COM ', 'site@example.com'],
  ["o'neill+snags@example.co.uk", "o'neill+snags@example.co.uk"],
  ['', null],
])('reads the e-mail address %j as %j', (email, expected) => {
  expect(parseChanges(assigneeSchema, { email })).toEqual({ email: expected });
});

it.each([
  'site',
  'site@example',
  'site@example.com.',
  'a@example.com, b@example.com',
])('refuses the e-mail address %j', email => {
  expect(() => parseChanges(assigneeSchema, { email })).toThrow('field=email');
});
