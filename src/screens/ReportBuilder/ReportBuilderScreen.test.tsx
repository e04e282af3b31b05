import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { addPhoto } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import {
  enterText,
  openProject,
  pressButton,
  renderApp,
  selectOption,
} from 'test/support/renderApp';
import {
  createReportSite,
  openReportBuilder,
  waitForShare,
  waitForViewer,
} from 'test/support/reportScreenActions';
import { addIssueWithPhotoSize } from 'test/support/reportSupport';

async function openOptions() {
  const site = createReportSite();
  await openReportBuilder(site);
  await waitForViewer();
  await selectOption('Options');
  return site;
}

async function signReport() {
  await pressButton(/^Add a signature/);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { x: 30, y: 90 },
      { x: 120, y: 20 },
      { x: 250, y: 80 },
    ]),
  );
  await screen.findByRole('button', { name: 'Add to report', disabled: false });
  await pressButton('Add to report');
}

describe('preview', () => {
  it('shows the page count and the size', async () => {
    await openReportBuilder(createReportSite());

    expect(await screen.findByText(/^Page 1 of 2 · \d+ KB$/)).toBeVisible();
  });

  it('says "No issues match" for an empty selection', async () => {
    await renderApp(createReportSite());
    await openProject();
    await selectOption(/^Overdue/);

    await pressButton('Report');

    expect(await screen.findByText('No issues match')).toBeVisible();
  });

  it('says how many completed issues are left out', async () => {
    const site = createReportSite();
    site.stores.settings.update({ includeCompleted: false });

    await openReportBuilder(site);

    expect(
      await screen.findByText('1 completed issue left out.'),
    ).toBeVisible();
  });

  it('warns about a missing photo', async () => {
    const site = createReportSite();
    const photo = await addPhoto(site, site.addIssue().id);
    await site.photos.removePhotoFiles(site.workspace, photo.id);

    await openReportBuilder(site);

    expect(await screen.findByText('1 photo not on this device')).toBeVisible();
  });

  it('appears after a failed conversion is retried', async () => {
    const site = createReportSite({ isPdfFailing: true });
    await openReportBuilder(site);
    await screen.findByText('The report didn’t finish');
    site.controls.setState({ isPdfFailing: false });

    await pressButton('Try again');

    expect(await waitForViewer()).toBeVisible();
  });
});

describe('sending', () => {
  it('shares the options on screen instead of the earlier preview', async () => {
    const site = await openOptions();
    await enterText('Title', 'Close-out report');

    await pressButton('Share');

    expect((await waitForShare(site)).text).toContain('Close-out report');
  });

  it('shares the signature that was drawn', async () => {
    const site = await openOptions();
    await signReport();

    await pressButton('Share');

    expect((await waitForShare(site)).text).toContain('Sign-off');
  });

  it('returns to an invalid field instead of sharing', async () => {
    await openOptions();
    await enterText('Title', ' ');
    await selectOption('Preview');

    await pressButton('Share');

    expect(await screen.findByText('Enter a title.')).toBeVisible();
  });

  it('drops a waiting share when the build is cancelled', async () => {
    const site = createReportSite({ isProcessingPaused: true });
    await openReportBuilder(site);
    await pressButton('Share');
    await pressButton('Cancel');
    site.controls.setState({ isProcessingPaused: false });

    await pressButton('Make report');
    await waitForViewer();
    await pressButton('Print');

    await waitFor(() =>
      expect(site.controls.getState()).toMatchObject({
        printedPaths: [expect.any(String)],
        shareRequests: [],
      }),
    );
  });

  it('shares one part of a split report at a time', async () => {
    const site = createReportSite();
    await addIssueWithPhotoSize(site, site.project.id, 10e6);
    await addIssueWithPhotoSize(site, site.project.id, 10e6);
    await openReportBuilder(site);

    await pressButton('Share');
    await pressButton(/^Part 2, Issue 6/);

    expect((await waitForShare(site)).paths).toEqual([
      expect.stringMatching(/Part 2 of 2\.pdf$/),
    ]);
  });

  it('opens the paywall for CSV without premium', async () => {
    const site = createReportSite();
    setCachedPremium(site, false);
    await openReportBuilder(site);
    await waitForViewer();

    await pressButton('Export CSV');

    expect(await screen.findByRole('radio', { name: /^Yearly/ })).toBeVisible();
  });
});

describe('the next report', () => {
  async function enterPrivateInput() {
    const site = await openOptions();
    await enterText('Summary note', 'For the client only');
    await signReport();
    return site;
  }

  it('keeps the name in "Prepared by"', async () => {
    const site = await openOptions();
    await enterText('Prepared by', 'Site team');
    await pressButton('Back');

    await pressButton('Report');
    await pressButton('Share');

    expect((await waitForShare(site)).text).toContain('Prepared by Site team');
  });

  it('has neither the summary nor the signature', async () => {
    const site = await enterPrivateInput();
    await pressButton('Back');
    await pressButton('Discard');

    await pressButton('Report');
    await pressButton('Share');

    expect((await waitForShare(site)).text).not.toMatch(/client|Sign-off/);
  });

  it('for an assignee has neither the summary nor the signature', async () => {
    const site = await enterPrivateInput();
    await pressButton('More reports');
    await pressButton(/^One report per assignee/);
    await screen.findByText('2 reports ready to share.');

    await pressButton('Preview the report for Acme Roofing');
    await pressButton('Share');

    expect((await waitForShare(site)).text).not.toMatch(/client|Sign-off/);
  });
});
