import { createChromiumPdf } from 'dev/standIns/chromiumPdf';
import { AppError } from 'src/domain/errors';
import { formatByteCount, formatCount } from 'src/domain/text';
import { readFixture } from './fixture';
import { getOutputName, writeFixtureReport } from './writeFixtureReport';

async function main(args: string[]): Promise<void> {
  if (args.length !== 2) {
    throw new Error('Usage: npm run report -- FIXTURE OUTPUT_DIRECTORY');
  }
  const [fixturePath, outputDirectory] = args;
  const fixture = await readFixture(fixturePath).catch((error: Error) => {
    throw new Error(`Cannot read ${fixturePath}: ${error.message}`);
  });
  const chromium = createChromiumPdf();
  const report = await writeFixtureReport(
    fixture,
    outputDirectory,
    chromium.convertHtml,
  ).finally(chromium.close);

  for (const { number, pageCount, byteCount } of report.parts) {
    const path = `${outputDirectory}/${getOutputName(number)}`;
    const pages = formatCount(pageCount, 'page');
    console.log(`${path}: ${pages}, ${formatByteCount(byteCount)}`);
  }
  if (report.missingPhotoCount > 0) {
    const photos = formatCount(report.missingPhotoCount, 'photo');
    console.warn(`${photos} not available: the report shows a placeholder.`);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof AppError ? error.userMessage : error.message);
  process.exitCode = 1;
});
