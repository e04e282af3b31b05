import { screen } from '@testing-library/react-native';
import { addAssignee } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
} from 'test/support/renderApp';
import { renderSampleApp } from 'test/support/renderSampleApp';
import { createTestContext } from 'test/support/testDevice';

async function openAssignees() {
  const context = await renderSampleApp();
  await pressButton('Assignees');
  return context;
}

it('asks for a group when there is none', async () => {
  await renderApp();

  await pressButton('Assignees');

  expect(await screen.findByText('Create a group first')).toBeVisible();
});

it('adds an assignee', async () => {
  await openAssignees();
  await pressButton('New assignee');
  await enterText('Name', 'Bright Electrical');
  await enterText('E-mail (optional)', ' Sparks@Example.com');

  await pressButton('Add assignee');

  expect(
    await screen.findByRole('button', {
      name: 'Bright Electrical, sparks@example.com',
    }),
  ).toBeVisible();
});

it('edits an assignee', async () => {
  await openAssignees();
  await pressButton(/^Oak Joinery/);
  await pressButton('Edit assignee');
  await enterText('Trade (optional)', 'Carpentry');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Oak Joinery, Carpentry/ }),
  ).toBeVisible();
});

it('warns before deleting an assignee who has issues', async () => {
  await openAssignees();
  await pressButton(/^Acme Roofing/);

  await pressButton('Delete assignee');

  expect(await screen.findByText(/assigned to 2 issues/)).toBeVisible();
});

it('dials an assignee', async () => {
  const { controls } = await openAssignees();
  await pressButton(/^Acme Roofing/);

  await pressButton(/^Call/);

  expect(controls.getState().openedUrls).toEqual(['tel:01632960001']);
});

it('copies from another group only the assignees that are new', async () => {
  const context = createTestContext();
  setCachedPremium(context, true);
  const [source, target] = ['Block A', 'Block B'].map(
    context.actions.createGroup,
  );
  addAssignee(context, source.id, { name: 'Acme Roofing' });
  addAssignee(context, source.id, { name: 'Flow Plumbing' });
  addAssignee(context, target.id, { name: 'ACME roofing' });
  await renderApp(context);
  await pressButton('Assignees');
  await selectOption('Block B');

  await pressButton('Copy from another group');
  await pressButton(/^Block A/);

  expect(await screen.findByText('1 assignee copied')).toBeOnTheScreen();
});
