import { screen } from '@testing-library/react-native';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { renderApp } from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

async function launchFromReminder(getReminderId: (issueId: string) => string) {
  const context = createTestContext();
  const issue = addIssue(context, addProject(context).id, {
    title: 'Basin trap leaks',
    dueDate: '2027-01-15',
  });
  context.controls.setState({
    pressedReminder: { id: getReminderId(issue.id) },
  });
  await renderApp(context);
}

it('opens the issue of the reminder that launched the app', async () => {
  await launchFromReminder(issueId => issueId);

  expect(await screen.findByDisplayValue('Basin trap leaks')).toBeVisible();
});

it('lists the issues of a summary reminder', async () => {
  await launchFromReminder(() => 'due:2027-01-15');

  expect(
    await screen.findByRole('button', { name: /^#1 Basin trap leaks/ }),
  ).toBeVisible();
});

it('explains a reminder whose issue is gone', async () => {
  await launchFromReminder(() => 'unknown-id');

  expect(
    await screen.findByText('That issue is no longer on this device.'),
  ).toBeOnTheScreen();
});
