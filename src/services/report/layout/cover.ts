import dayjs from 'dayjs';
import { clamp, compact, uniq } from 'es-toolkit';
import { escape as escapeHtml } from 'html-escaper';
import {
  describeIssueRange,
  describePart,
  describeScope,
} from 'src/domain/reportLabels';
import { formatCount } from 'src/domain/text';
import type { LocalDate, Size } from 'src/types/common';
import type { ReportContent } from 'src/types/report';
import {
  createBodyLines,
  createRow,
  createSpacer,
  createText,
  padBlock,
  RULE,
  stackBlocks,
  sumHeights,
  type Block,
} from './blocks';
import { createBreakdownSection, createCountTiles } from './coverCounts';
import { createFieldRow } from './fields';
import { joinIsolated } from './joinIsolated';
import { measureText } from './measureText';
import type { Section } from './paginate';
import type { ReportPartInput } from './reportPartInput';

const MAX_LOGO_SIZE = { width: 180, height: 60 };
const REFERENCE_WIDTH = 170;
const LETTERHEAD_GAP = 16;

// The gap above the title shrinks to keep the cover on one page.
const MIN_TITLE_GAP = 20;
const MAX_TITLE_GAP = 100;

/** "8 January 2027" */
export function formatReportDate(date: LocalDate): string {
  return dayjs(date).format('D MMMM YYYY');
}

/** The logo takes its natural width, and the name follows it. */
function createBrand(
  { content, images: { logo } }: ReportPartInput,
  brandWidth: number,
): Block {
  const { width, height } = MAX_LOGO_SIZE;
  const nameWidth = logo ? brandWidth - width - LETTERHEAD_GAP : brandWidth;
  const companyName = content.options.companyName ?? '';
  const name = createText(companyName, 'title', nameWidth);
  const logoStyle = `max-width:${width}px;max-height:${height}px`;
  const logoHtml = logo
    ? `<img src="${escapeHtml(logo.path)}" alt="" style="${logoStyle}">`
    : '';
  return {
    html: `<div class="brand" style="min-height:${height}px;gap:${LETTERHEAD_GAP}px">${logoHtml}${name.html}</div>`,
    height: Math.max(height, name.height),
  };
}

function createLetterhead(input: ReportPartInput, width: number): Block {
  const { reference } = input.content.project;
  const brandWidth = width - REFERENCE_WIDTH - LETTERHEAD_GAP;
  const referenceText = reference ? `Ref. ${reference}` : '';
  const cells = [
    { width: brandWidth, block: createBrand(input, brandWidth) },
    {
      width: REFERENCE_WIDTH,
      block: createText(referenceText, 'label', REFERENCE_WIDTH, 'neutral'),
      isRightAligned: true,
    },
  ];
  return createRow(cells, LETTERHEAD_GAP, 'middle');
}

function createTitles(
  { options, project, groupName }: ReportContent,
  width: number,
): Block {
  const isNameShort = measureText(project.name, 'display') <= width;
  const site = joinIsolated(uniq([groupName, project.siteAddress]));
  return stackBlocks([
    padBlock(createText(options.title, 'title', width, 'primary'), 0, 4),
    createText(project.name, isNameShort ? 'display' : 'headline', width),
    createText(site, 'subtitle', width, 'neutral'),
  ]);
}

function createDetails(
  { content, issues, partNumber, partCount }: ReportPartInput,
  width: number,
): Block {
  const { preparedBy } = content.options;
  const partLabel = describePart(partNumber, partCount);
  const issueRange = describeIssueRange({
    firstIssueNumber: issues[0].number,
    lastIssueNumber: issues[issues.length - 1].number,
  });
  const fields = compact([
    { label: 'Date', value: formatReportDate(content.date) },
    preparedBy !== null && { label: 'Prepared by', value: preparedBy },
    {
      label: `Showing ${formatCount(content.issues.length, 'issue')}`,
      value: describeScope(content),
    },
    partLabel !== null && { label: partLabel, value: issueRange },
  ]);
  const row = createFieldRow(fields, width, Math.max(fields.length, 3));
  return stackBlocks([RULE, padBlock(row, 20, 20), RULE]);
}

function createSummarySection(summary: string, width: number): Section {
  const createHeading = (text: string): Block =>
    padBlock(createText(text, 'heading', width), 0, 6);
  return {
    blocks: [createHeading('Summary'), ...createBodyLines(summary, width)],
    separator: createSpacer(30),
    createContinuation: () => createHeading('Summary (continued)'),
    isKeptTogether: false,
  };
}

export function createCoverSections(
  input: ReportPartInput,
  { width, height }: Size,
): Section[] {
  const { content } = input;
  const { summary } = content.options;
  const letterhead = createLetterhead(input, width);
  const overviewBlocks = [
    padBlock(createTitles(content, width), 0, 34),
    createDetails(input, width),
    padBlock(createCountTiles(content.counts, width), 34, 0),
  ];
  const sections = compact([
    summary !== null && createSummarySection(summary, width),
    createBreakdownSection(content.breakdown, width),
  ]);
  const usedHeight = sumHeights([
    letterhead,
    ...overviewBlocks,
    ...sections.flatMap(section => [section.separator, ...section.blocks]),
  ]);
  const freeHeight = height - usedHeight;
  const titleGap = clamp(freeHeight, MIN_TITLE_GAP, MAX_TITLE_GAP);
  const overview: Section = {
    blocks: [letterhead, createSpacer(titleGap), ...overviewBlocks],
    separator: createSpacer(0),
    createContinuation: () => createSpacer(0),
    isKeptTogether: false,
  };
  return [overview, ...sections];
}
