import { range } from 'es-toolkit';
import { createUniqueEmail, TEST_PASSWORD } from 'dev/accounts/testAccounts';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { listIssues, listOwnedGroups, listPhotos } from 'src/store/queries';
import { expect, test } from './support/fixtures';
import { enterCredentials } from './support/signIn';

test('acceptance 2: a second group opens the paywall and is not created', async ({
  app,
}) => {
  addProject(app.loadContext());
  await app.launch();

  await app.pressButton('New group');

  await expect(app.getText('The free plan holds one group')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getButton(/^Block A,/)).toBeVisible();
  await expect(app.getField('Group name')).toBeHidden();
  const workspace = app.loadContext().stores.workspaces.getActive();
  expect(listOwnedGroups(workspace)).toHaveLength(1);
});

test('subscribing at the issue limit continues to the camera', async ({
  app,
}) => {
  const context = app.loadContext();
  const project = addProject(context);
  range(30).forEach(() => addIssue(context, project.id));
  await app.launch();
  await app.openProject();
  await app.queuePhotos();

  await app.pressButton('Snap issue');
  await app.pressButton('Subscribe for £39.99 a year');
  await enterCredentials(app, {
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
  });
  await app.pressButton('Create account');
  await app.pressButton('Move to my account');
  await app.pressButton('Continue');
  await app.getOption('Circle').waitFor();
  await app.pressButton('Save');
  await app.getField('Title').fill('Loose handrail');
  await app.pressButton('Save');
  await app.getButton('Snap issue').waitFor();

  const workspace = app.loadContext().stores.workspaces.getActive();
  const issues = listIssues(workspace, project.id);
  const newIssue = issues.find(issue => issue.number === 31)!;
  expect(issues).toHaveLength(31);
  expect(newIssue.title).toBe('Loose handrail');
  expect(listPhotos(workspace, newIssue.id)).toHaveLength(1);
});
