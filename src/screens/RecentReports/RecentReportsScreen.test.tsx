import { screen } from '@testing-library/react-native';
import { pressButton } from 'test/support/renderApp';
import {
  createReportSite,
  failViewer,
  openFromListMenu,
  waitForShare,
} from 'test/support/reportScreenActions';

async function openRecentReports() {
  const site = createReportSite();
  const report = await site.buildReport({ title: 'First visit' });
  await site.reports.printReport(report, report.parts[0]);
  await openFromListMenu(site, 'Recent reports');
  return site;
}

it('shares a report again from the list', async () => {
  const site = await openRecentReports();

  await pressButton(/^Options for All issues/);
  await pressButton('Share again');

  expect((await waitForShare(site)).text).toContain('First visit');
});

it('returns to the list when an open report is deleted', async () => {
  await openRecentReports();
  await pressButton(/^All issues, First visit/);

  await pressButton('Delete report');
  await pressButton('Delete');

  expect(await screen.findByText('No reports yet')).toBeVisible();
});

it('explains a report whose file cannot be opened', async () => {
  await openRecentReports();
  await pressButton(/^All issues, First visit/);

  await failViewer();

  expect(screen.getByText('This PDF can’t be opened')).toBeVisible();
});
