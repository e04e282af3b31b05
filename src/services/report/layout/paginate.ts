import { sumHeights, type Block } from './blocks';

/** A section does not start at the foot of a page with fewer blocks than this. */
const MIN_LEADING_BLOCK_COUNT = 3;

export interface Section {
  blocks: Block[];
  /** Precedes the section, except at the top of a page. */
  separator: Block;
  /** Heads each further page of the section. */
  createContinuation(): Block;
  /** Starts a new page instead of splitting, if it fits on one. */
  isKeptTogether: boolean;
  /** Never starts on the first page. */
  isAfterCover?: boolean;
}

export interface Pagination {
  pages: Block[][];
  /** The index of the page on which each section starts. */
  startPageIndexes: number[];
}

/** Returns the free height that `section` needs to start on a used page. */
function getRequiredHeight(section: Section, pageHeight: number): number {
  const { blocks, separator, isKeptTogether } = section;
  const leadingBlocks =
    isKeptTogether && sumHeights(blocks) <= pageHeight
      ? blocks
      : blocks.slice(0, MIN_LEADING_BLOCK_COUNT);
  return separator.height + sumHeights(leadingBlocks);
}

export function paginateSections(
  sections: Section[],
  pageHeight: number,
): Pagination {
  const pages: Block[][] = [];
  const startPageIndexes: number[] = [];
  let freeHeight = 0;

  function startPage(): void {
    pages.push([]);
    freeHeight = pageHeight;
  }

  function addBlock(block: Block): void {
    pages[pages.length - 1].push(block);
    freeHeight -= block.height;
  }

  for (const section of sections) {
    const mustLeaveCover = section.isAfterCover && pages.length === 1;
    if (mustLeaveCover || getRequiredHeight(section, pageHeight) > freeHeight) {
      startPage();
    } else {
      addBlock(section.separator);
    }
    startPageIndexes.push(pages.length - 1);
    for (const block of section.blocks) {
      if (block.height > freeHeight) {
        startPage();
        addBlock(section.createContinuation());
      }
      addBlock(block);
    }
  }
  return { pages, startPageIndexes };
}
