import { screen } from '@testing-library/react-native';
import { addIssue, addPhoto, addProject } from 'dev/sampleData/builders';
import { activateAccount, markAllSynced } from 'test/support/memberships';
import { openProject, pressButton, renderApp } from 'test/support/renderApp';
import { storeFailedTransfer } from 'test/support/storeFailedTransfer';
import { createTestContext } from 'test/support/testDevice';

async function renderFailedUpload() {
  const context = createTestContext();
  const workspace = activateAccount(context);
  const project = addProject(context);
  const photo = await addPhoto(context, addIssue(context, project.id).id);
  addIssue(context, project.id, { title: 'Loose handrail' });
  markAllSynced(context);
  storeFailedTransfer(workspace, photo.id);
  await renderApp(context);
  await openProject();
  await screen.findByText('1 photo failed to upload');
}

it('marks only the issue whose upload failed', async () => {
  await renderFailedUpload();

  expect(await screen.findAllByText('Upload failed')).toHaveLength(1);
});

it('uploads the photo on Retry', async () => {
  await renderFailedUpload();

  await pressButton('Retry');
  await pressButton('Back');

  expect(await screen.findByText('Photos ready offline')).toBeOnTheScreen();
});
