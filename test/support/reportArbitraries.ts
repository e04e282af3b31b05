import fc from 'fast-check';
import { MAX_PHOTOS_PER_ISSUE, MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { SIGNATURE } from './reportSupport';

const PLAIN_WORDS = 'rake out the joint and repoint it to match existing mortar'
  .split(' ')
  .map(word => `${word} `);

const AWKWARD_WORDS = [
  '\n',
  '\n\n\n',
  '    ',
  '\t',
  'W',
  'i',
  '0123456789',
  'https://example.com/snagging-audit/drawings?level=2&',
  'self-levelling-',
  '<b>&amp;"</b>',
  '≥3\u00A0mm² ',
  'Łazienka ',
  'Трещина ',
  'ЖЩШ',
  'ρωγμή ',
  'vết nứt ',
  '壁のひび割れ。',
  '균열 ',
  'تشقق في الجدار ',
  'סדק ',
  'दीवार में दरार ',
  'சுவரில் விரிசல் ',
  'รอยแตกบนผนัง',
  '🔧',
  '👷🏽‍♀️',
];

const PHOTO_SIZES = [
  [2048, 1536],
  [1536, 2048],
  [2048, 1152],
  [945, 2048],
  [2048, 2048],
  [2048, 200],
  [200, 2048],
  [2048, 1],
  [1, 2048],
].map(([width, height]) => ({ width, height }));

/** Repeats a few words up to a short, an arbitrary or the maximum length. */
function createTextArbitrary(maxLength: number) {
  const word = fc.constantFrom(...PLAIN_WORDS, ...AWKWARD_WORDS);
  const length = fc.oneof(
    fc.integer({ min: 1, max: 40 }),
    fc.integer({ min: 1, max: maxLength }),
    fc.constant(maxLength),
  );
  return fc
    .tuple(fc.array(word, { minLength: 1, maxLength: 6 }), length)
    .map(([words, textLength]) =>
      'A'.padEnd(textLength, words.join('')).replace(/\p{Surrogate}/gu, ''),
    );
}

function createOptionalTextArbitrary(maxLength: number) {
  return fc.option(createTextArbitrary(maxLength));
}

const name = createTextArbitrary(MAX_TEXT_LENGTHS.name);
const title = createTextArbitrary(MAX_TEXT_LENGTHS.title);
const shortText = createOptionalTextArbitrary(MAX_TEXT_LENGTHS.shortText);

const photo = fc.record({
  size: fc.constantFrom(...PHOTO_SIZES),
  isAfter: fc.boolean(),
  isMissing: fc.constantFrom(false, false, false, true),
});

const issue = fc.record({
  title,
  description: createOptionalTextArbitrary(MAX_TEXT_LENGTHS.description),
  location: shortText,
  status: fc.constantFrom('open', 'in_progress', 'complete'),
  dueDate: fc.constantFrom(null, '2026-05-30', '2028-11-28'),
  assigneeName: fc.option(name),
  photos: fc.oneof(
    fc.array(photo, { maxLength: 2 }),
    fc.array(photo, { maxLength: MAX_PHOTOS_PER_ISSUE }),
  ),
});

/** Any input that the app's forms accept for one report. */
export const reportArbitrary = fc.record({
  groupName: name,
  project: fc.record({ name, siteAddress: shortText, reference: shortText }),
  issues: fc.array(issue, { minLength: 1, maxLength: 14, size: 'max' }),
  options: fc.record({
    title,
    companyName: shortText,
    preparedBy: shortText,
    summary: createOptionalTextArbitrary(MAX_TEXT_LENGTHS.summary),
    signature: fc.constantFrom(null, SIGNATURE),
    photoSize: fc.constantFrom('small', 'large'),
    paperSize: fc.constantFrom('a4', 'letter'),
  }),
});

export type ReportSample = typeof reportArbitrary extends fc.Arbitrary<infer T>
  ? T
  : never;
