import { measureText } from './measureText';
import { wrapText } from './wrapText';

it('breaks a line between words', () => {
  const width = measureText('rake out', 'body');

  expect(wrapText('rake out and fill', 'body', width + 1)).toEqual([
    'rake out ',
    'and fill\n',
  ]);
});

it('starts a line at each line feed', () => {
  expect(wrapText('one\ntwo', 'body', 500)).toEqual(['one\n', 'two\n']);
});

it('collapses a run of blank lines into one', () => {
  expect(wrapText('one\n\n \n\t\ntwo', 'body', 500)).toEqual([
    'one\n',
    '\n',
    'two\n',
  ]);
});

it('breaks a word that is wider than the line', () => {
  const width = measureText('W'.repeat(10), 'body');

  expect(wrapText('W'.repeat(25), 'body', width + 1)).toHaveLength(3);
});

it('keeps a joined emoji on one line', () => {
  const emoji = '👷🏽‍♀️';

  const lines = wrapText(emoji.repeat(3), 'body', 150);

  expect(lines).toEqual(Array(3).fill(expect.stringContaining(emoji)));
});

it('escapes HTML', () => {
  expect(wrapText('<b> &amp;', 'body', 500)).toEqual(['&lt;b&gt; &amp;amp;\n']);
});
