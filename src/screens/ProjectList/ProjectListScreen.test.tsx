import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from 'test/support/renderApp';
import { renderSampleApp } from 'test/support/renderSampleApp';

beforeEach(async () => {
  await renderSampleApp();
  await pressButton(/^Block A,/);
});

it('shows the site and the counts of a project', async () => {
  const name = 'Level 2, 14 Mill Lane · BA-02, 5 open, 2 overdue, 1 complete';

  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it('renames a project', async () => {
  await pressButton('Options for Level 2');
  await pressButton('Rename or edit details');
  await enterText('Project name', 'Level 3');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Level 3, 14 Mill Lane/ }),
  ).toBeVisible();
});

it('says what is deleted with a project', async () => {
  await pressButton('Options for Level 2');

  await pressButton('Delete project');

  expect(await screen.findByText(/6 issues, 6 photos/)).toBeVisible();
});

it('deletes a project after confirmation', async () => {
  await pressButton('Options for Level 2');
  await pressButton('Delete project');

  await pressButton('Delete project');

  expect(await screen.findByText('1 project')).toBeVisible();
});

it('renames the group', async () => {
  await pressButton('Group options');
  await pressButton('Rename group');
  await enterText('Group name', 'Block B');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Block B' })).toBeVisible();
});

it('returns to the group list after deleting the group', async () => {
  await pressButton('Group options');
  await pressButton('Delete group');

  await pressButton('Delete group');

  expect(
    await screen.findByText('No groups yet — create your first group.'),
  ).toBeVisible();
});
