import { screen } from '@testing-library/react-native';
import { addProject } from 'dev/sampleData/builders';
import {
  enterText,
  openProject,
  pressButton,
  renderApp,
} from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

it('lists a new issue after Save', async () => {
  const context = createTestContext();
  addProject(context);
  await renderApp(context);
  await openProject();
  await pressButton('New issue');

  await enterText('Title', 'Loose hinge');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /Loose hinge/ }),
  ).toBeVisible();
});
