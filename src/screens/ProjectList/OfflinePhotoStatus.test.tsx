import { screen } from '@testing-library/react-native';
import { addIssue, addPhoto, addProject } from 'dev/sampleData/builders';
import { activateAccount } from 'test/support/memberships';
import { pressButton, renderApp } from 'test/support/renderApp';
import { createTestContext, type TestContext } from 'test/support/testDevice';

async function findProjectCard(context: TestContext) {
  await renderApp(context);
  await pressButton(/^Block A,/);
  return screen.findByRole('button', { name: /^Level 2,/ });
}

it('shows nothing in the local workspace', async () => {
  const context = createTestContext();
  await addPhoto(context, addIssue(context, addProject(context).id).id);

  expect(await findProjectCard(context)).not.toHaveTextContent(/photo/i);
});

it('shows nothing for a project without photos', async () => {
  const context = createTestContext({ isOnline: false });
  activateAccount(context);
  addIssue(context, addProject(context).id);

  expect(await findProjectCard(context)).not.toHaveTextContent(/photo/i);
});
