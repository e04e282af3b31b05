import type { MarkupTool } from 'src/types/markup';
import { createMark } from 'test/support/createMark';
import { buildMarkPath } from './markPath';

const SIZE = { width: 1000, height: 1000 };

it('curves a pen stroke through the midpoints of short segments', () => {
  const stroke = createMark('pen', [0, 0], [0.02, 0], [0.02, 0.02]);

  expect(buildMarkPath(stroke, SIZE)).toContain(
    '10.00 0.00Q20.00 0.00 20.00 10.00',
  );
});

it('keeps the corner between two long pen segments', () => {
  const stroke = createMark('pen', [0, 0], [0.5, 0], [0.5, 0.5]);

  expect(buildMarkPath(stroke, SIZE)).toContain(
    'L472.00 0.00Q500.00 0.00 500.00 28.00',
  );
});

// Android's path parser throws on a token that is not a number.
it.each<MarkupTool>(['pen', 'arrow', 'circle', 'rectangle'])(
  'writes only finite numbers for a %s of zero length',
  tool => {
    const mark = createMark(tool, [0.5, 0.5], [0.5, 0.5]);

    expect(buildMarkPath(mark, SIZE)).toMatch(/^M[\d. MLQAZ]+$/);
  },
);
