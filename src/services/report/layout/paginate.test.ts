import { paginateSections, type Section } from './paginate';

const PAGE_HEIGHT = 100;

function createSection(
  name: string,
  heights: number[],
  overrides: Partial<Section> = {},
): Section {
  return {
    blocks: heights.map(height => ({ html: name, height })),
    separator: { html: '-', height: 5 },
    createContinuation: () => ({ html: '+', height: 10 }),
    isKeptTogether: true,
    ...overrides,
  };
}

function renderPages(sections: Section[]) {
  return paginateSections(sections, PAGE_HEIGHT).pages.map(blocks =>
    blocks.map(block => block.html).join(''),
  );
}

it('separates sections that share a page', () => {
  const sections = [createSection('a', [45]), createSection('b', [50])];

  expect(renderPages(sections)).toEqual(['a-b']);
});

it('moves a section that fits on one page to the next page whole', () => {
  const sections = [
    createSection('a', [40]),
    createSection('b', [10, 10, 10, 40]),
  ];

  expect(renderPages(sections)).toEqual(['a', 'bbbb']);
});

it('continues a section that is taller than a page', () => {
  const sections = [
    createSection('a', [40]),
    createSection('b', [10, 10, 30, 40, 40]),
  ];

  expect(renderPages(sections)).toEqual(['a-bbb', '+bb']);
});

it('leaves no heading alone at the foot of a page', () => {
  const sections = [
    createSection('a', [80]),
    createSection('b', [10, 10, 10], { isKeptTogether: false }),
  ];

  expect(renderPages(sections)).toEqual(['a', 'bbb']);
});

it('starts a section that follows the cover on the second page', () => {
  const sections = [
    createSection('a', [10]),
    createSection('b', [10], { isAfterCover: true }),
  ];

  expect(renderPages(sections)).toEqual(['a', 'b']);
});
