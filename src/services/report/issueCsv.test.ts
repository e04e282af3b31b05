import fs from 'node:fs/promises';
import { addAssignee, addPhoto } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { toTimestamp } from 'src/domain/dates';
import { createReportContext } from 'test/support/reportSupport';
import { buildIssueCsv } from './issueCsv';

it('shares a header row and one row per issue', async () => {
  const context = createReportContext();
  context.adapters.clock.now = () => toTimestamp('2027-01-06', '23:30');
  const issue = context.addIssue({
    location: 'Łazienka',
    status: 'complete',
    dueDate: '2027-01-05',
    assigneeId: addAssignee(context, context.project.groupId).id,
  });
  await addPhoto(context, issue.id);
  context.addIssue({ title: 'Trap leaks', status: 'in_progress' });

  await context.reports.exportCsv(context.collectContent());

  const [path] = context.controls.getState().shareRequests[0].paths;
  expect((await fs.readFile(path, 'utf8')).split('\r\n')).toEqual([
    '\uFEFFnumber,title,status,priority,location,assignee,due date,completed date,photo count',
    '1,Crack in plaster,Complete,Medium,Łazienka,Acme Roofing,2027-01-05,2027-01-06,1',
    '2,Trap leaks,In progress,Medium,,,,,0',
  ]);
});

it.each([
  ['Sand, then paint', '"Sand, then paint"'],
  ['6" gap', '"6"" gap"'],
  ['=2 coats', `"'=2 coats"`],
  ['+1 socket', `"'+1 socket"`],
  ['-1 Basement', `"'-1 Basement"`],
  ['@door', `"'@door"`],
  ['=1\n+2', `"'=1\n+2"`],
])('writes the title %j as %j', (title, expectedField) => {
  const context = createReportContext();
  context.addIssue();
  const [issue] = context.collectContent().issues;

  const csv = buildIssueCsv([{ ...issue, title }]);

  expect(csv).toContain(`\r\n1,${expectedField},Open,`);
});

it('refuses without premium', async () => {
  const context = createReportContext();
  context.addIssue();
  setCachedPremium(context, false);

  const result = context.reports.exportCsv(context.collectContent());

  await expect(result).rejects.toMatchObject({ code: 'premium_required' });
});

it('refuses an empty selection', async () => {
  const { reports, collectContent } = createReportContext();

  const result = reports.exportCsv(collectContent());

  await expect(result).rejects.toMatchObject({ code: 'no_issues' });
});
