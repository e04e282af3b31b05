import { screen } from '@testing-library/react-native';
import { makeGroupReadOnly } from 'test/support/memberships';
import { pressButton } from 'test/support/renderApp';
import {
  createReportSite,
  openFromListMenu,
  waitForShare,
} from 'test/support/reportScreenActions';

async function openAssigneeReports(site = createReportSite()) {
  await openFromListMenu(site, 'One report per assignee');
  await screen.findByText('2 reports ready to share.');
  return site;
}

it.each([
  ['Acme Roofing', 'roofing@example.com'],
  ['Oak Joinery', null],
])('addresses the report of %s to %s', async (name, recipientEmail) => {
  const site = await openAssigneeReports();

  await pressButton(`Share with ${name}`);

  expect(await waitForShare(site)).toMatchObject({
    recipientEmail,
    text: expect.stringContaining(`Assigned to ${name}`),
  });
});

it('opens Mail with the address on iOS', async () => {
  const site = await openAssigneeReports(createReportSite({ platform: 'ios' }));

  await pressButton('E-mail Acme Roofing');

  expect(await waitForShare(site)).toMatchObject({
    recipientEmail: 'roofing@example.com',
    opensMailComposer: true,
  });
});

it('warns about unassigned issues', async () => {
  await openAssigneeReports();

  expect(screen.getByText('1 issue not assigned')).toBeVisible();
});

it('lets a viewer share a report', async () => {
  const site = createReportSite();
  makeGroupReadOnly(site, site.project.groupId);
  await openAssigneeReports(site);

  await pressButton('Share with Acme Roofing');

  expect((await waitForShare(site)).text).toContain('Roof leaks');
});
