import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addAssignee,
  addIssue,
  addPhoto,
  addProject,
  CENTER_CIRCLE,
} from 'dev/sampleData/builders';
import type { MemberRole } from 'src/types/sharing';
import {
  activateAccount,
  convertToSharedGroup,
} from 'test/support/memberships';
import {
  openProject,
  pressButton,
  renderApp,
  selectOption,
} from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

const GROUP = /^Block A,/;
const PROJECT = /^Level 2,/;
const ISSUE = /^#1 Crack in plaster/;

/** The controls that change no record. Any other control counts as a write. */
const READ_CONTROLS = [
  /^(Back|Close|Group options|List options|Assignees|Leave group)$/,
  /^(Report|One report per assignee|Recent reports)$/,
  /^(All|Overdue|Not complete|Complete|Assigned to|Not assigned)(,|…)/,
  /^(Search|Sort by|Next issue|Previous issue)/,
  /^(Level 2,|#\d|Photo \d)/,
];

async function renderAsMember(role: MemberRole) {
  const context = createTestContext({ isOnline: false });
  activateAccount(context);
  const { id: projectId, groupId } = addProject(context);
  const assigneeId = addAssignee(context, groupId).id;
  const issue = addIssue(context, projectId, { assigneeId });
  await addPhoto(context, issue.id, { markup: CENTER_CIRCLE });
  addIssue(context, projectId, { title: 'Loose handrail' });
  convertToSharedGroup(context, groupId, role);
  await renderApp(context);
  return context;
}

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

function listWriteControls() {
  const controls = screen.getAllByRole(/^(button|radio|switch|checkbox)$/, {
    disabled: false,
  });
  const editableFields = screen
    .queryAllByDisplayValue(/^/)
    .filter(({ props }) => props.editable !== false && !props.readOnly);
  return [...controls, ...editableFields]
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .filter(label => !READ_CONTROLS.some(pattern => pattern.test(label)));
}

describe.each([
  ['the project list', [GROUP]],
  ['the assignee list', ['Assignees']],
  ['the issue list', [GROUP, PROJECT]],
  ["the issue list's menu", [GROUP, PROJECT, 'List options']],
  ['an issue', [GROUP, PROJECT, ISSUE]],
  ["a photo's markup", [GROUP, PROJECT, ISSUE, /^Photo 1/]],
])('%s', (_screenName, buttonNames) => {
  it('gives a viewer no write control', async () => {
    await renderAsMember('viewer');

    await pressButtons(buttonNames);

    expect(listWriteControls()).toEqual([]);
  });

  it('gives an editor write controls', async () => {
    await renderAsMember('editor');

    await pressButtons(buttonNames);

    expect(listWriteControls()).not.toEqual([]);
  });
});

describe.each(['viewer', 'editor'] as const)('role=%s', role => {
  it('cannot manage members', async () => {
    await renderAsMember(role);

    await pressButton(GROUP);

    expect(listWriteControls()).not.toContain('Share group');
  });

  it('cannot rename or delete the group', async () => {
    await renderAsMember(role);

    await pressButtons([GROUP, 'Group options']);

    expect(listWriteControls()).toEqual([]);
  });
});

describe('a viewer', () => {
  it('cannot select issues with a long press', async () => {
    await renderAsMember('viewer');
    await openProject();

    fireEvent(await screen.findByRole('button', { name: ISSUE }), 'longPress');

    expect(listWriteControls()).toEqual([]);
  });

  it('cannot complete an issue from its row', async () => {
    await renderAsMember('viewer');
    await openProject();

    const row = await screen.findByRole('button', { name: ISSUE });

    expect(row).toHaveProp('accessibilityActions', []);
  });

  it('can filter the issues', async () => {
    await renderAsMember('viewer');
    await openProject();

    await selectOption(/^Not assigned/);

    expect(screen.getByRole('button', { name: /^#\d/ })).toHaveTextContent(
      /Loose handrail/,
    );
  });

  it('can share a report', async () => {
    const { controls } = await renderAsMember('viewer');
    await pressButtons([GROUP, PROJECT, 'Report']);
    await screen.findByRole('button', { name: 'Share', disabled: false });

    await pressButton('Share');

    await waitFor(() =>
      expect(controls.getState().shareRequests).toMatchObject([
        { mimeType: 'application/pdf' },
      ]),
    );
  });
});
