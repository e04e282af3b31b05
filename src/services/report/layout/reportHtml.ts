import { escape as escapeHtml } from 'html-escaper';
import { describePart } from 'src/domain/reportLabels';
import { joinDetails } from 'src/domain/text';
import type { Size } from 'src/types/common';
import type { PaperSize } from 'src/types/settings';
import {
  createRow,
  createSpacer,
  createText,
  padBlock,
  RULE,
  stackBlocks,
  type Block,
} from './blocks';
import { createCoverSections, formatReportDate } from './cover';
import { createIndexSection } from './indexSection';
import { createIssueSection } from './issueSection';
import { joinIsolated } from './joinIsolated';
import { paginateSections, type Pagination, type Section } from './paginate';
import type { ReportPartInput } from './reportPartInput';
import { createSignOffSection } from './signOffSection';
import { buildStyleSheet, SCREEN_STYLE_SHEET } from './styleSheet';

// In CSS pixels, and shorter than the paper: at the paper's full height, WebKit
// prints a blank page after each page.
const PAGE_SIZES: Record<PaperSize, Size> = {
  a4: { width: 793, height: 1087 },
  letter: { width: 816, height: 1024 },
};
const PAGE_MARGIN = 52;
const PAGE_NUMBER_WIDTH = 130;
const MAX_ISSUE_COUNT_WITHOUT_INDEX = 8;

export interface ReportHtml {
  /** Each `<img>` has a file path as its `src`, for replaceImagePaths. */
  html: string;
  pageCount: number;
}

function createFooterText(
  { content, partNumber, partCount }: ReportPartInput,
  width: number,
): Block {
  const text = joinIsolated([
    content.options.companyName,
    content.project.name,
    formatReportDate(content.date),
    describePart(partNumber, partCount),
  ]);
  return createText(text, 'label', width - PAGE_NUMBER_WIDTH, 'neutral');
}

function createFooter(text: Block, pageLabel: string, width: number): Block {
  const cells = [
    { width: width - PAGE_NUMBER_WIDTH, block: text },
    {
      width: PAGE_NUMBER_WIDTH,
      block: createText(pageLabel, 'label', PAGE_NUMBER_WIDTH, 'neutral'),
      isRightAligned: true,
    },
  ];
  return stackBlocks([
    padBlock(RULE, 14, 10),
    padBlock(createRow(cells, 0), 0, 2),
  ]);
}

/** The issues, and the sign-off after those of the last part. */
function createBodySections(input: ReportPartInput, size: Size): Section[] {
  const { content, issues, partNumber, partCount } = input;
  const { signature } = content.options;
  const sections = issues.map(issue => createIssueSection(issue, input, size));
  if (signature && partNumber === partCount) {
    sections.push(createSignOffSection(signature, content, size.width));
  }
  // The table above the first issue already ends in a rule.
  const separator = createSpacer(32);
  sections[0] = { ...sections[0], separator, isAfterCover: true };
  return sections;
}

function layOutPages(input: ReportPartInput, size: Size): Block[][] {
  const { width, height } = size;
  const cover = createCoverSections(input, size);
  const body = createBodySections(input, size);
  if (input.content.issues.length <= MAX_ISSUE_COUNT_WITHOUT_INDEX) {
    return paginateSections([...cover, ...body], height).pages;
  }

  function paginateWithIndex(pageIndexes: number[]): Pagination {
    const rows = input.issues.map((issue, issueIndex) => ({
      issue,
      pageNumber: pageIndexes[issueIndex] + 1,
    }));
    const index = { ...createIndexSection(rows, width), isAfterCover: true };
    return paginateSections([...cover, index, ...body], height);
  }
  // The index's own length moves the issues, so a first pass finds their pages.
  const { startPageIndexes } = paginateWithIndex(input.issues.map(() => 0));
  return paginateWithIndex(startPageIndexes.slice(-body.length)).pages;
}

/** Lays out one part of a report as fixed-size pages. */
export function renderReportHtml(input: ReportPartInput): ReportHtml {
  const { options, project } = input.content;
  const pageSize = PAGE_SIZES[options.paperSize];
  const width = pageSize.width - 2 * PAGE_MARGIN;
  const footerText = createFooterText(input, width);
  const footerHeight = createFooter(footerText, '', width).height;
  const height = pageSize.height - PAGE_MARGIN - footerHeight;
  const pages = layOutPages(input, { width, height });

  const pageStyle = `width:${pageSize.width}px;height:${pageSize.height}px;padding:${PAGE_MARGIN}px ${PAGE_MARGIN}px 0`;
  const pagesHtml = pages.map((blocks, pageIndex) => {
    const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;
    const main = stackBlocks(blocks);
    const footer = createFooter(footerText, pageLabel, width);
    return `<section class="page" style="${pageStyle}"><main class="body">${main.html}</main><footer>${footer.html}</footer></section>`;
  });
  const title = escapeHtml(joinDetails([options.title, project.name]));
  const html = [
    '<!DOCTYPE html><html lang="en-GB"><head><meta charset="utf-8">',
    `<title>${title}</title><style>${buildStyleSheet()}</style>`,
    `<style media="screen">${SCREEN_STYLE_SHEET}</style></head><body>`,
    ...pagesHtml,
    '</body></html>',
  ].join('\n');
  return { html, pageCount: pages.length };
}
