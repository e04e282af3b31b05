import fs from 'node:fs/promises';
import path from 'node:path';
import * as yup from 'yup';
import { MARKUP_COLORS, MARKUP_TOOLS } from 'src/domain/entryShape';
import { FILTER_LABELS } from 'src/domain/labels';
import type { IssueFilter } from 'src/types/filters';
import type { MarkupColor, MarkupTool } from 'src/types/markup';
import type { IssueStatus, Priority } from 'src/types/records';
import type { PaperSize, PhotoSize } from 'src/types/settings';

// This schema checks the structure. The store actions validate the values.

const optionalText = yup.string().nullable().default(null);
const coordinate = yup.number().min(0).max(1).required();

const markSchema = yup.object({
  tool: yup.string<MarkupTool>().oneOf(MARKUP_TOOLS).required(),
  color: yup
    .string<MarkupColor>()
    .oneOf(MARKUP_COLORS as MarkupColor[])
    .required(),
  points: yup
    .array(yup.object({ x: coordinate, y: coordinate }))
    .min(1)
    .required(),
});

const photoSchema = yup.object({
  path: yup.string().required(),
  markup: yup.array(markSchema).default([]),
  isAfter: yup.boolean().default(false),
});

const issueSchema = yup.object({
  title: yup.string().defined(),
  description: optionalText,
  location: optionalText,
  priority: yup.string<Priority>().default('medium'),
  status: yup.string<IssueStatus>().default('open'),
  dueDate: optionalText,
  assignee: optionalText,
  photos: yup.array(photoSchema).default([]),
});

const reportSchema = yup.object({
  title: yup.string(),
  preparedBy: optionalText,
  summary: optionalText,
  filter: yup.object({
    kind: yup
      .string<IssueFilter['kind']>()
      .oneOf(Object.keys(FILTER_LABELS) as IssueFilter['kind'][])
      .default('all'),
    assignee: optionalText,
  }),
  searchText: yup.string().default(''),
  includeCompleted: yup.boolean().default(true),
  photoSize: yup.string<PhotoSize>().oneOf(['small', 'large']).default('small'),
  paperSize: yup.string<PaperSize>().oneOf(['a4', 'letter']).default('a4'),
});

const fixtureSchema = yup.object({
  now: yup.date().default(() => new Date()),
  companyName: optionalText,
  logoPath: optionalText,
  groupName: yup.string().default('Block A'),
  project: yup.object({
    name: yup.string().default('Level 2'),
    siteAddress: optionalText,
    reference: optionalText,
  }),
  report: reportSchema,
  issues: yup.array(issueSchema).required(),
});

export type Fixture = yup.InferType<typeof fixtureSchema>;

/** Applies the defaults, and resolves image paths against `baseDirectory`. */
export function parseFixture(json: unknown, baseDirectory: string): Fixture {
  const fixture = fixtureSchema.validateSync(json);
  fixture.logoPath &&= path.resolve(baseDirectory, fixture.logoPath);
  for (const photo of fixture.issues.flatMap(issue => issue.photos)) {
    photo.path = path.resolve(baseDirectory, photo.path);
  }
  return fixture;
}

export async function readFixture(fixturePath: string): Promise<Fixture> {
  // TextDecoder drops a byte order mark, which JSON.parse refuses.
  const text = new TextDecoder().decode(await fs.readFile(fixturePath));
  const json: unknown = JSON.parse(text);
  return parseFixture(json, path.dirname(fixturePath));
}
