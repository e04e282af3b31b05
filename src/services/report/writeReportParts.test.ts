import { createFakeConverter } from 'test/fakes/fakePdfConverter';
import {
  addIssueWithPhotoSize,
  createReportContext,
  readFakePdfText,
  SIGNATURE,
} from 'test/support/reportSupport';
import type { TestDeviceOptions } from 'test/support/testDevice';
import { MAX_PART_BYTE_COUNT } from './splitIssues';

async function createContext(
  photoByteCounts: number[],
  options?: TestDeviceOptions,
) {
  const context = createReportContext(options);
  for (const byteCount of photoByteCounts) {
    await addIssueWithPhotoSize(context, context.project.id, byteCount);
  }
  return context;
}

async function buildSignedPartTexts() {
  const { buildReport, reports } = await createContext([10e6, 10e6]);
  const report = await buildReport({ signature: SIGNATURE });
  const paths = report.parts.map(part => reports.getPreviewPath(report, part));
  return Promise.all(paths.map(readFakePdfText));
}

it('keeps a report below the size limit in one part', async () => {
  const { buildReport } = await createContext([8e6, 9e6]);

  const { parts } = await buildReport();

  expect(parts).toMatchObject([{ fileName: 'Level 2 - 2027-01-08.pdf' }]);
});

it('splits a larger report between issues', async () => {
  const { buildReport } = await createContext([8e6, 8e6, 8e6]);

  const { parts } = await buildReport();

  expect(parts).toMatchObject([
    { firstIssueNumber: 1, lastIssueNumber: 2 },
    { firstIssueNumber: 3, lastIssueNumber: 3 },
  ]);
});

it('labels the file name of each part', async () => {
  const { buildReport } = await createContext([10e6, 10e6]);

  const { parts } = await buildReport();

  expect(parts.map(part => part.fileName)).toEqual([
    'Level 2 - 2027-01-08 - Part 1 of 2.pdf',
    'Level 2 - 2027-01-08 - Part 2 of 2.pdf',
  ]);
});

it('labels the cover of each part', async () => {
  expect(await buildSignedPartTexts()).toEqual([
    expect.stringContaining('Part 1 of 2 Issue 1'),
    expect.stringContaining('Part 2 of 2 Issue 2'),
  ]);
});

it('signs off only the last part', async () => {
  const texts = await buildSignedPartTexts();

  expect(texts.map(text => text.includes('Sign-off'))).toEqual([false, true]);
});

it('keeps to the size limit when the pages are larger than estimated', async () => {
  const { buildReport } = await createContext([2e6, 2e6, 2e6, 2e6], {
    convertHtml: createFakeConverter(4e6),
  });

  const { parts } = await buildReport();

  const maxByteCount = Math.max(...parts.map(part => part.byteCount));
  expect(maxByteCount).toBeLessThanOrEqual(MAX_PART_BYTE_COUNT);
});

it('refuses an issue that exceeds the size limit alone', async () => {
  const { buildReport } = await createContext([7e6], {
    convertHtml: createFakeConverter(14e6),
  });

  await expect(buildReport()).rejects.toMatchObject({
    code: 'issue_too_large',
  });
});
