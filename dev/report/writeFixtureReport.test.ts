import fs from 'node:fs/promises';
import { writeSampleImage } from 'dev/sampleData/sampleImages';
import { convertHtmlWithoutBrowser } from 'test/fakes/fakePdfConverter';
import { createTemporaryDirectory } from 'test/support/testDevice';
import { parseFixture } from './fixture';
import { writeFixtureReport } from './writeFixtureReport';

async function runFixture(json: object) {
  const directory = createTemporaryDirectory();
  const outputDirectory = `${directory}/output`;
  await writeSampleImage('crack', `${directory}/crack.jpg`);
  const fixture = parseFixture(json, directory);
  await writeFixtureReport(fixture, outputDirectory, convertHtmlWithoutBrowser);
  return outputDirectory;
}

it('writes the PDF, its HTML and the CSV', async () => {
  const directory = await runFixture({ issues: [{ title: 'Crack' }] });

  expect(await fs.readdir(directory)).toEqual([
    'issues.csv',
    'report.html',
    'report.pdf',
  ]);
});

it('embeds a photo whose path is relative to the fixture', async () => {
  const directory = await runFixture({
    issues: [{ title: 'Crack', photos: [{ path: 'crack.jpg' }] }],
  });

  const html = await fs.readFile(`${directory}/report.html`, 'utf8');
  expect(html).toContain('src="data:image/jpeg');
});

it.each([{ kind: 'assignee', assignee: 'Oak Joinery' }, { kind: 'overdue' }])(
  'applies the filter %j at the time of the fixture',
  async filter => {
    const directory = await runFixture({
      now: '2020-06-02T00:30:00',
      report: { filter },
      issues: [
        { title: 'Roof', assignee: 'Acme Roofing', dueDate: '2020-06-02' },
        { title: 'Door', assignee: 'Oak Joinery', dueDate: '2020-06-01' },
      ],
    });

    const csv = await fs.readFile(`${directory}/issues.csv`, 'utf8');
    expect(csv.split('\r\n').slice(1)).toEqual([
      '2,Door,Open,Medium,,Oak Joinery,2020-06-01,,0',
    ]);
  },
);

it.each([
  [[], 'No issues match'],
  [[{ title: ' ' }], 'Enter a title.'],
])('rejects the issues %j with "%s"', async (issues, userMessage) => {
  await expect(runFixture({ issues })).rejects.toMatchObject({ userMessage });
});
