import { readdirSync } from 'node:fs';
import { createUniqueEmail, TEST_PASSWORD } from 'dev/accounts/testAccounts';
import { expect, test } from './support/fixtures';
import { circleDefect } from './support/markup';
import { TABLET_VIEWPORT, type PreviewApp } from './support/previewApp';
import { readPdfPages } from './support/readPdfPages';
import { drawSignature, waitForShareRequest } from './support/reportActions';
import { enterCredentials, signIn } from './support/signIn';
import { SYNC_TIMEOUT } from './support/sync';

const CONTRACTORS = ['Acme Roofing', 'Flow Plumbing'];
const ISSUES_PER_CONTRACTOR = 20;
const ISSUE_COUNT = CONTRACTORS.length * ISSUES_PER_CONTRACTOR;

/** Uses the JPEG files of JOB_PHOTO_DIRECTORY when that variable is set. */
function queuePhoto(app: PreviewApp, issueNumber: number) {
  const directory = process.env.JOB_PHOTO_DIRECTORY;
  if (!directory) {
    return app.queuePhotos();
  }
  const names = readdirSync(directory).filter(name => name.endsWith('.jpg'));
  return app.queueFiles([`${directory}/${names[issueNumber % names.length]}`]);
}

async function createProject(app: PreviewApp) {
  await app.pressButton('New group');
  await app.getField('Group name').fill('Block A');
  await app.page.keyboard.press('Enter');
  await app.pressButton('New project');
  await app.getField('Project name').fill('Level 2');
  await app.pressButton('Create project');
  await app.pressButton(/^Level 2,/);
}

/** Marks the open photo and fills in the form, without saving the issue. */
async function describeSnag(app: PreviewApp, issueNumber: number) {
  await circleDefect(app);
  await app.getField('Title').fill(`Defect ${issueNumber}.`);
  const issueIndex = issueNumber - 1;
  const isFirstOfContractor = issueIndex % ISSUES_PER_CONTRACTOR === 0;
  if (isFirstOfContractor) {
    const contractor = CONTRACTORS[issueIndex / ISSUES_PER_CONTRACTOR];
    await app.pressButton(/^Assignee,/);
    await app.pressButton('New assignee');
    await app.getField('Name').fill(contractor);
    await app.pressButton('Add assignee');
  }
}

async function countDefects(pdfPath: string) {
  const text = (await readPdfPages(pdfPath)).join(' ');
  return new Set(text.match(/Defect \d+\./g)).size;
}

test('a new user takes a job from first launch to the close-out report', async ({
  app: phone,
  createApp,
}) => {
  test.setTimeout(900_000);
  const account = { email: createUniqueEmail(), password: TEST_PASSWORD };

  await test.step('record 40 snags, subscribing at the 31st', async () => {
    await phone.launch();
    await createProject(phone);
    await queuePhoto(phone, 1);
    await phone.pressButton('Snap issue');
    await describeSnag(phone, 1);
    for (let issueNumber = 2; issueNumber <= ISSUE_COUNT; issueNumber++) {
      await queuePhoto(phone, issueNumber);
      await phone.pressButton('Save and next');
      if (issueNumber === 31) {
        await phone.pressButton(/^Subscribe for/);
        await enterCredentials(phone, account);
        await phone.pressButton('Create account');
        await phone.pressButton('Move to my account');
        await phone.pressButton('Continue');
      }
      await describeSnag(phone, issueNumber);
    }
    await phone.pressButton('Save');
    await expect(phone.getOption(`All, ${ISSUE_COUNT}`)).toBeVisible();
  });

  await test.step('send each contractor a report', async () => {
    await phone.pressButton('List options');
    await phone.pressButton('One report per assignee');
    await phone
      .getText('2 reports ready to share.')
      .waitFor({ timeout: 120_000 });
    for (const [index, name] of CONTRACTORS.entries()) {
      await phone.pressButton(`Share with ${name}`);
      const { paths } = await waitForShareRequest(phone, index);
      expect(await countDefects(paths[0])).toBe(ISSUES_PER_CONTRACTOR);
    }
  });

  const tablet = await createApp({ viewport: TABLET_VIEWPORT });
  await test.step('re-inspect on a tablet', async () => {
    await tablet.launch();
    await signIn(tablet, account);
    await tablet.getButton(/^Block A,/).click(SYNC_TIMEOUT);
    await tablet
      .getButton(/^Level 2, 40 open.*ready offline/)
      .click(SYNC_TIMEOUT);
    await tablet.setOnline(false);
    await tablet.pressButton(/^#1 /);
    await tablet.getOption('Complete').click();
    await queuePhoto(tablet, 0);
    await tablet.pressButton('Library');
    await tablet.getButton('Photo 2, After').waitFor();
    await tablet.pressButton('Save');
    await tablet.pressButton('List options');
    await tablet.pressButton('Select issues');
    await tablet.pressButton('Select all');
    await tablet.pressButton('Complete');
    await expect(tablet.getOption(`Complete, ${ISSUE_COUNT}`)).toBeVisible();
  });

  await test.step('send the signed close-out report', async () => {
    await tablet.pressButton('Report');
    await tablet.pressButton(/^Add a signature/);
    await drawSignature(tablet);
    await tablet.pressButton('Add to report');
    await tablet.pressButton('Share');
    const [path] = (await waitForShareRequest(tablet)).paths;
    await test.info().attach('close-out.pdf', { path });
    const text = (await readPdfPages(path)).join(' ');
    expect(await countDefects(path)).toBe(ISSUE_COUNT);
    expect(text).not.toContain('Photo not');
    expect(text).toMatch(/100% complete.*After.*Sign-off/);
  });

  await test.step('see the result on the phone', async () => {
    await tablet.setOnline(true);
    await phone.pressButton('Back');
    await expect(phone.getOption(`Complete, ${ISSUE_COUNT}`)).toBeVisible(
      SYNC_TIMEOUT,
    );
  });
});
