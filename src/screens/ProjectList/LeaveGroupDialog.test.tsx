import { screen } from '@testing-library/react-native';
import { addIssue, addPhoto, addProject } from 'dev/sampleData/builders';
import { createFakeSharingGateway } from 'test/fakes/fakeSharingGateway';
import {
  activateAccount,
  convertToSharedGroup,
} from 'test/support/memberships';
import { pressButton, renderApp } from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

function createEditorDevice(isOnline: boolean) {
  const context = createTestContext({ isOnline });
  activateAccount(context);
  const project = addProject(context);
  const membership = convertToSharedGroup(context, project.groupId, 'editor');
  return { ...context, project, membership };
}

async function openLeaveDialog() {
  await pressButton('Group options');
  await pressButton('Leave group');
}

it('revokes the membership after confirmation', async () => {
  const device = createEditorDevice(true);
  const sharingGateway = createFakeSharingGateway([device.membership]);
  await renderApp(device, { sharingGateway });
  await pressButton(/^Block A,/);
  await openLeaveDialog();

  await pressButton('Leave group');

  expect(sharingGateway.listMemberships(device.project.groupId)).toMatchObject([
    { status: 'revoked' },
  ]);
});

it('warns about unsent changes and photos', async () => {
  const device = createEditorDevice(false);
  await addPhoto(device, addIssue(device, device.project.id).id);
  await renderApp(device);
  await pressButton(/^Block A,/);
  await screen.findByText('1 photo left to upload');

  await openLeaveDialog();

  expect(
    screen.getByText(/^You will lose 2 unsent changes and 1 unsent photo\./),
  ).toBeOnTheScreen();
});

it('gives no warning when everything has synced', async () => {
  await renderApp(createEditorDevice(false));
  await pressButton(/^Block A,/);

  await openLeaveDialog();

  expect(screen.getByText(/^The group, its photos/)).toBeOnTheScreen();
});
