import { readFileSync } from 'node:fs';
import {
  collectReportContent,
  getDefaultReportOptions,
} from 'src/services/report/reportContent';
import { createReportService } from 'src/services/report/reportService';
import {
  activateBackupAccount,
  createPremiumDevice,
  restoreToNewDevice,
  runSession,
  type BackupDevice,
} from 'test/support/backupDevice';
import {
  getSetPlatform,
  type BackupSetName,
} from 'test/support/platformBackup';

async function buildReport(device: BackupDevice, projectId: string) {
  const { settings, workspaces, time } = device.stores;
  const options = getDefaultReportOptions(settings.getState(), {
    projectId,
    filter: { kind: 'all' },
    searchText: '',
  });
  const content = collectReportContent(
    workspaces.getActive(),
    options,
    time.getState().today,
  );
  const reports = createReportService(device);
  const [report] = await reports.buildReports([content!]);
  return { reports, report };
}

async function restoreAfterSendingReport(setName: BackupSetName) {
  const source = await createPremiumDevice({
    platform: getSetPlatform(setName),
  });
  const { reports, report } = await buildReport(source, source.project.id);
  await reports.shareReport(report, report.parts);
  await runSession(source);
  const target = await restoreToNewDevice(source, setName);
  activateBackupAccount(target);
  return { target, sentReport: report };
}

it.each(['iCloud', 'Android 12 cloud'] as const)(
  'builds a report with every photo after a restore from %s',
  async setName => {
    const { target, sentReport } = await restoreAfterSendingReport(setName);

    const { reports, report } = await buildReport(target, sentReport.projectId);

    expect(report).toMatchObject({ issueCount: 1, missingPhotoCount: 0 });
    expect(
      readFileSync(reports.getPreviewPath(report, report.parts[0]), 'utf8'),
    ).toContain('Northgate Surveys');
  },
);

it('restores a sent report on iOS', async () => {
  const { target, sentReport } = await restoreAfterSendingReport('iCloud');

  expect(target.stores.workspaces.getActive().reports.getState()).toEqual({
    [sentReport.id]: sentReport,
  });
});

it('lists no sent report whose PDF the backup lacks', async () => {
  const { target } = await restoreAfterSendingReport('Android 12 cloud');

  expect(target.stores.workspaces.getActive().reports.getState()).toEqual({});
});
