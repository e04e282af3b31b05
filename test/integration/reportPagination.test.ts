import { randomUUID } from 'node:crypto';
import { compact, range } from 'es-toolkit';
import fc from 'fast-check';
import { chromium, type Browser, type Page } from 'playwright-core';
import { findChromiumPath } from 'dev/chromium';
import { addAssignee } from 'dev/sampleData/builders';
import { countPdfPages } from 'dev/standIns/chromiumPdf';
import { companySchema, reportTextsSchema } from 'src/domain/reportSchemas';
import { parseInput } from 'src/domain/schemas';
import { renderReportHtml } from 'src/services/report/layout/reportHtml';
import type { ReportImages } from 'src/services/report/layout/reportPartInput';
import { parseJpeg } from 'src/services/report/pdfJpeg';
import {
  createProxyUri,
  replaceProxies,
} from 'src/services/report/photoProxies';
import { createJpeg } from 'test/support/draftContext';
import { listDrawnJpegs } from 'test/support/pdfImages';
import {
  reportArbitrary,
  type ReportSample,
} from 'test/support/reportArbitraries';
import { createReportContext } from 'test/support/reportSupport';

const SEEDS = range(Number(process.env.REPORT_SEED_COUNT ?? 12));
const LOGO_URI = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="150"/>',
)}`;

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromiumPath() });
  page = await browser.newPage();
  await page.emulateMedia({ media: 'print' });
});

afterAll(() => browser.close());

function renderSample({ groupName, project, issues, options }: ReportSample) {
  const context = createReportContext();
  const { id: projectId, groupId } = context.project;
  const images: ReportImages = {
    logo: { path: LOGO_URI, byteCount: 0 },
    photos: new Map(),
  };
  context.actions.renameGroup(groupId, groupName);
  context.actions.updateProject(projectId, { ...project });
  for (const { assigneeName: name, photos, ...fields } of issues) {
    const assigneeId = name && addAssignee(context, groupId, { name }).id;
    const issue = context.addIssue({ ...fields, assigneeId });
    for (const { size, isAfter, isMissing } of photos) {
      const id = randomUUID();
      const photo = { id, createdAt: 0, markup: [], isAfter, ...size };
      context.actions.addPhoto(issue.id, photo);
      if (!isMissing) {
        const path = createProxyUri(images.photos.size);
        images.photos.set(id, { path, byteCount: 0, isFlattened: true });
      }
    }
  }
  const content = context.collectContent({
    ...options,
    ...parseInput(reportTextsSchema, options),
    ...parseInput(companySchema, options),
  });
  const input = { content, images, issues: content.issues };
  return {
    ...input,
    ...renderReportHtml({ ...input, partNumber: 1, partCount: 1 }),
  };
}

const removeWhitespace = (text: string) => text.replace(/\s/g, '');

describe.each(SEEDS)('the random report with seed %i', seed => {
  let report: ReturnType<typeof renderSample>;

  beforeAll(async () => {
    report = renderSample(
      fc.sample(reportArbitrary, { seed, numRuns: 1, unbiased: true })[0],
    );
    await page.setContent(report.html);
    await page.evaluate('document.fonts.ready');
  });

  it('prints as many pages as were laid out', async () => {
    const pdf = await page.pdf({ format: report.content.options.paperSize });

    expect(countPdfPages(pdf)).toBe(report.pageCount);
  });

  it('keeps all text and photos above the footer', async () => {
    const overlaps = await page.$$eval('main', mains =>
      mains.map(
        main =>
          main.getBoundingClientRect().bottom -
          main.nextElementSibling!.getBoundingClientRect().top,
      ),
    );

    expect(Math.max(...overlaps)).toBeLessThanOrEqual(0.5);
  });

  it('has nothing wider than its column', async () => {
    const overflowingHtml = await page.$$eval('main, div, p', elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth + 2)
        .map(element => element.outerHTML.slice(0, 300)),
    );

    expect(overflowingHtml).toEqual([]);
  });

  it('has no blank page', async () => {
    const texts = await page.locator('main').allInnerTexts();

    expect(texts.map(removeWhitespace)).not.toContain('');
  });

  it('loses no text of the summary or a description at a page break', async () => {
    const bodyText = await page.$eval('body', body => {
      const copy = body.cloneNode(true) as HTMLElement;
      const otherTexts = copy.querySelectorAll('p:not(.body)');
      otherTexts.forEach(element => element.remove());
      return copy.textContent!;
    });

    const expectedTexts = compact([
      report.content.options.summary,
      ...report.issues.map(issue => issue.description),
    ]);
    const lostTexts = expectedTexts.filter(
      text => !removeWhitespace(bodyText).includes(removeWhitespace(text)),
    );
    expect(lostTexts).toEqual([]);
  });

  it('shows every photo once and in order', async () => {
    const sources = await page.$$eval('.photo img, .placeholder', elements =>
      elements.map(element => element.getAttribute('src')),
    );

    const expectedSources = report.issues
      .flatMap(issue => issue.photos)
      .map(photo => report.images.photos.get(photo.id)?.path ?? null);
    expect(sources).toEqual(expectedSources);
  });

  it('stretches no photo by more than 2 px', async () => {
    const boxes = await page.$$eval('.photo img', elements =>
      elements.map(element => element.getBoundingClientRect().toJSON()),
    );

    const errors = report.issues
      .flatMap(issue => issue.photos)
      .filter(photo => report.images.photos.has(photo.id))
      .flatMap((photo, index) => {
        const { width, height } = boxes[index];
        const scale = Math.min(width / photo.width, height / photo.height);
        return [width - photo.width * scale, height - photo.height * scale];
      });
    expect(errors.filter(error => error > 2)).toEqual([]);
  });

  it('draws every photo once and in order in the PDF', async () => {
    const jpegs = await Promise.all(
      range(report.images.photos.size).map(index => createJpeg(index + 1)),
    );

    const pdf = await replaceProxies(
      await page.pdf({ format: report.content.options.paperSize }),
      await Promise.all(jpegs.map(parseJpeg)),
    );

    expect(await listDrawnJpegs(pdf)).toEqual(jpegs);
  });
});
