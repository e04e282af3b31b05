import { act, screen } from '@testing-library/react-native';
import { addAssignee, addIssue } from 'dev/sampleData/builders';
import {
  createDraftContext,
  createSavedIssueContext,
} from 'test/support/draftContext';
import { makeGroupReadOnly } from 'test/support/memberships';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
} from 'test/support/renderApp';
import { renderIssueList } from 'test/support/renderIssueList';

async function openNewIssue(context = createDraftContext()) {
  const app = await renderIssueList(context);
  await pressButton('New issue');
  return app;
}

/** Opens "Loose hinge", which "Crack in plaster" follows in the list. */
async function openSavedIssue() {
  const context = await createSavedIssueContext();
  addIssue(context, context.target.projectId);
  const app = await renderIssueList(context);
  await pressButton(/Loose hinge/);
  return app;
}

describe('the form', () => {
  it('saves every field', async () => {
    const context = createDraftContext();
    const assignee = addAssignee(context, context.groupId);
    const { readStorage } = await openNewIssue(context);

    await enterText('Title', 'Loose hinge');
    await pressButton('Kitchen');
    await enterText('Description', 'Refix it.');
    await selectOption('High');
    await selectOption('In progress');
    await pressButton(/^Assignee,/);
    await selectOption('Acme Roofing');
    await pressButton(/^Due date,/);
    await pressButton(/^Today,/);
    await pressButton('Save');

    expect(readStorage().listSavedIssues()).toMatchObject([
      {
        title: 'Loose hinge',
        location: 'Kitchen',
        description: 'Refix it.',
        priority: 'high',
        status: 'in_progress',
        assigneeId: assignee.id,
        dueDate: context.stores.time.getState().today,
      },
    ]);
  });

  it.each([
    ['Enter a title.', 'Title', '  '],
    ['Use 120 characters or fewer.', 'Title', 'a'.repeat(121)],
    ['Use 5,000 characters or fewer.', 'Description', 'a'.repeat(5001)],
  ])('says "%s" and keeps the text', async (expectedMessage, label, text) => {
    await openNewIssue();
    await enterText(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  it('warns about a due date in the past', async () => {
    const context = createDraftContext();
    addIssue(context, context.target.projectId, { dueDate: '2020-01-01' });
    await renderIssueList(context);

    await pressButton(/Crack in plaster/);

    expect(screen.getByText(/due date is in the past/)).toBeVisible();
  });

  it('keeps accepting text on a full disk, with a warning', async () => {
    const { controls } = await openNewIssue();
    controls.setState({ isDiskFull: true });

    await enterText('Title', 'Loose hinge');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Loose hinge');
    expect(screen.getByText(/kept only while the app is open/)).toBeVisible();
  });

  it('disables everything for a viewer', async () => {
    const context = await createSavedIssueContext();
    makeGroupReadOnly(context, context.groupId);
    await renderIssueList(context);

    await pressButton(/Loose hinge/);

    expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
    expect(screen.queryAllByRole('radio', { disabled: false })).toEqual([]);
    expect(screen.getByRole('button')).toHaveAccessibleName('Close');
  });
});

describe('a suggested title', () => {
  async function openNewIssueWithHistory() {
    const context = createDraftContext();
    const assigneeId = addAssignee(context, context.groupId).id;
    addIssue(context, context.target.projectId, {
      title: 'Slate missing',
      assigneeId,
    });
    await openNewIssue(context);
  }

  it('selects the assignee last used with it', async () => {
    await openNewIssueWithHistory();

    await pressButton('Slate missing');

    expect(screen.getByLabelText('Assignee, Acme Roofing')).toBeVisible();
  });

  it('does not replace the choice of the user', async () => {
    await openNewIssueWithHistory();
    await pressButton(/^Assignee,/);
    await selectOption('Not assigned');

    await pressButton('Slate missing');

    expect(screen.getByLabelText('Assignee, Not assigned')).toBeVisible();
  });
});

describe('a saved issue', () => {
  it('steps to the next issue of the list', async () => {
    await openSavedIssue();

    await pressButton('Next issue');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Crack in plaster',
    );
  });

  it('is saved before stepping', async () => {
    const { readStorage } = await openSavedIssue();
    await selectOption('Complete');

    await pressButton('Next issue');

    expect(readStorage().listSavedIssues()[0].status).toBe('complete');
  });

  it('is deleted after confirmation', async () => {
    const { readStorage } = await openSavedIssue();

    await pressButton('Delete issue');
    await pressButton('Delete');

    expect(readStorage().listSavedIssues()).toMatchObject([{ number: 2 }]);
  });

  it('shows a remote change beside the text being typed', async () => {
    const { services, target } = await openSavedIssue();
    await enterText('Title', 'Typed title');

    await act(async () =>
      services.actions.updateIssues([target.issueId], {
        title: 'Remote title',
        location: 'Loft',
      }),
    );

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed title');
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Loft');
  });

  it('keeps the typed text when it is deleted remotely', async () => {
    const { services, target } = await openSavedIssue();
    await enterText('Title', 'Typed title');

    await act(async () => services.actions.deleteIssues([target.issueId]));

    expect(screen.getByText(/keep them as a new issue/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed title');
  });
});

describe('unsaved changes', () => {
  it('are discarded after confirmation', async () => {
    const { readStorage } = await openSavedIssue();
    await enterText('Title', 'Changed');

    await pressButton('Close');
    await pressButton('Discard');

    expect(readStorage().getContent().fields.title).toBe('Loose hinge');
  });

  it('are recovered from the group list after a relaunch', async () => {
    const app = await openNewIssue();
    await enterText('Title', 'Loose hi');
    screen.unmount();
    await renderApp(app);

    await pressButton('Continue');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Loose hi');
  });
});
