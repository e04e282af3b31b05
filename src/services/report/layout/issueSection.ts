import { chunk, compact, sumBy } from 'es-toolkit';
import { formatDate } from 'src/domain/dates';
import { FILTER_LABELS, PRIORITY_LABELS } from 'src/domain/labels';
import type { Size } from 'src/types/common';
import type { ReportIssue } from 'src/types/report';
import {
  createBodyLines,
  createRow,
  createText,
  padBlock,
  RULE,
  stackBlocks,
  type Block,
} from './blocks';
import { createFieldRow, type Field } from './fields';
import { createContinuedHeading, createIssueHeading } from './issueHeading';
import type { Section } from './paginate';
import { createPhotoRow } from './photoBlocks';
import {
  arrangePhotos,
  fitPhotoRow,
  PHOTO_GAP,
  type PhotoRowLimits,
} from './photoRows';
import type { ReportImages, ReportPartInput } from './reportPartInput';

const SEPARATOR = padBlock(RULE, 9, 13);
const FIELD_ROW_GAP = 7;
const MIN_FIELD_COLUMN_COUNT = 4;

// A 560 px copy has at least 220 ppi up to 244 CSS pixels.
const SMALL_PHOTO_LIMITS: PhotoRowLimits = {
  maxPhotoCount: 4,
  maxPhotoWidth: 240,
  minHeight: 140,
  maxHeight: 160,
  maxPortraitHeight: 222,
};

const SIDE_PHOTO_LIMITS: PhotoRowLimits = {
  ...SMALL_PHOTO_LIMITS,
  maxPhotoCount: 2,
  maxHeight: 156,
  maxPortraitHeight: 208,
};
const MAX_SIDE_PHOTOS_WIDTH = 424;
const MAX_SIDE_TEXT_HEIGHT = 260;
const SIDE_GAP = 18;

/** The height of an issue's heading, fields, two lines of text and caption. */
const TYPICAL_TEXT_HEIGHT = 148;

// A 900 px copy has at least 180 ppi up to 480 CSS pixels.
function getLargePhotoLimits(pageHeight: number): PhotoRowLimits {
  // Two typical issues share a page.
  const maxHeight = (pageHeight - SEPARATOR.height) / 2 - TYPICAL_TEXT_HEIGHT;
  return {
    maxPhotoCount: 3,
    maxPhotoWidth: 472,
    minHeight: 220,
    maxHeight,
    maxPortraitHeight: maxHeight,
  };
}

function listFields(issue: ReportIssue): Field[] {
  const { location, assigneeName, dueDate, completedAt } = issue;
  return compact<Field | false>([
    { label: 'Location', value: location ?? '–' },
    { label: 'Assignee', value: assigneeName ?? FILTER_LABELS.unassigned },
    { label: 'Priority', value: PRIORITY_LABELS[issue.priority] },
    {
      label: 'Due',
      value: dueDate ? formatDate(dueDate) : '–',
      tone: issue.isOverdue ? 'error' : undefined,
    },
    completedAt !== null && {
      label: 'Completed',
      value: formatDate(completedAt),
    },
  ]);
}

function createFieldGrid(
  fields: Field[],
  width: number,
  columnCount: number,
): Block {
  const rows = chunk(fields, columnCount).map(rowFields =>
    padBlock(createFieldRow(rowFields, width, columnCount), 0, FIELD_ROW_GAP),
  );
  return stackBlocks(rows);
}

/** The text beside the photos, or null when there is too much of either. */
function createSideBySideBlocks(
  issue: ReportIssue,
  images: ReportImages,
  width: number,
): Block[] | null {
  const { photos, description } = issue;
  if (photos.length === 0 || photos.length > SIDE_PHOTO_LIMITS.maxPhotoCount) {
    return null;
  }
  const frames = fitPhotoRow(photos, MAX_SIDE_PHOTOS_WIDTH, SIDE_PHOTO_LIMITS);
  const photosWidth =
    sumBy(frames, frame => frame.width + PHOTO_GAP) - PHOTO_GAP;
  const textWidth = width - photosWidth - SIDE_GAP;
  const text = stackBlocks(
    compact([
      createFieldGrid(listFields(issue), textWidth, 2),
      description !== null && createText(description, 'body', textWidth),
    ]),
  );
  if (text.height > MAX_SIDE_TEXT_HEIGHT) {
    return null;
  }
  const cells = [
    { width: textWidth, block: text },
    { width: photosWidth, block: createPhotoRow(frames, images) },
  ];
  return [createRow(cells, SIDE_GAP)];
}

/** The fields, the description and then the photos, each at full width. */
function createStackedBlocks(
  issue: ReportIssue,
  images: ReportImages,
  width: number,
  photoLimits: PhotoRowLimits,
): Block[] {
  const fields = listFields(issue);
  const columnCount = Math.max(fields.length, MIN_FIELD_COLUMN_COUNT);
  return [
    createFieldGrid(fields, width, columnCount),
    ...(issue.description ? createBodyLines(issue.description, width) : []),
    ...arrangePhotos(issue.photos, width, photoLimits).map(frames =>
      padBlock(createPhotoRow(frames, images), PHOTO_GAP, 0),
    ),
  ];
}

function createBodyBlocks(
  issue: ReportIssue,
  { content, images }: ReportPartInput,
  { width, height }: Size,
): Block[] {
  if (content.options.photoSize === 'large') {
    const photoLimits = getLargePhotoLimits(height);
    return createStackedBlocks(issue, images, width, photoLimits);
  }
  return (
    createSideBySideBlocks(issue, images, width) ??
    createStackedBlocks(issue, images, width, SMALL_PHOTO_LIMITS)
  );
}

export function createIssueSection(
  issue: ReportIssue,
  input: ReportPartInput,
  contentSize: Size,
): Section {
  return {
    blocks: [
      createIssueHeading(issue, contentSize.width),
      ...createBodyBlocks(issue, input, contentSize),
    ],
    separator: SEPARATOR,
    createContinuation: () => createContinuedHeading(issue, contentSize.width),
    isKeptTogether: true,
  };
}
