import { addAssignee, addIssue, addProject } from 'dev/sampleData/builders';
import type { Membership } from 'src/types/sharing';
import { createPhoto } from 'test/support/factories';
import { createTestContext } from 'test/support/testDevice';

/** Creates a group, and then makes the device's user a member with `role`. */
function createMemberDevice(role: Membership['role']) {
  const context = createTestContext();
  const issue = addIssue(context, addProject(context).id);
  const { groupId } = issue;
  const assignee = addAssignee(context, groupId);
  const photo = context.actions.addPhoto(issue.id, createPhoto());
  const {
    id: userId,
    records,
    memberships,
  } = context.stores.workspaces.getActive();
  const entry = records.tables.groups.getEntry(groupId)!;
  records.writeEntry('groups', {
    ...entry,
    record: { ...entry.record, ownerId: 'other-user' },
  });
  memberships.setItem({
    id: `${groupId}_${userId}`,
    groupId,
    role,
    status: 'accepted',
  } as Membership);
  return { ...context, groupId, issue, assignee, photo };
}

type Edit = (device: ReturnType<typeof createMemberDevice>) => unknown;

const CONTENT_EDITS = Object.entries<Edit>({
  createProject: device => addProject(device, { groupId: device.groupId }),
  updateProject: ({ actions, issue }) =>
    actions.updateProject(issue.projectId, { name: 'Changed' }),
  deleteProject: ({ actions, issue }) => actions.deleteProject(issue.projectId),
  createAssignee: device => addAssignee(device, device.groupId),
  updateAssignee: ({ actions, assignee }) =>
    actions.updateAssignee(assignee.id, { name: 'Changed' }),
  deleteAssignee: ({ actions, assignee }) =>
    actions.deleteAssignee(assignee.id),
  createIssue: device => addIssue(device, device.issue.projectId),
  updateIssues: ({ actions, issue }) =>
    actions.updateIssues([issue.id], { title: 'Changed' }),
  deleteIssues: ({ actions, issue }) => actions.deleteIssues([issue.id]),
  addPhoto: ({ actions, issue }) => actions.addPhoto(issue.id, createPhoto()),
  updatePhoto: ({ actions, photo }) =>
    actions.updatePhoto(photo.id, { isAfter: true }),
  deletePhoto: ({ actions, photo }) => actions.deletePhoto(photo.id),
});

const GROUP_EDITS = Object.entries<Edit>({
  renameGroup: ({ actions, groupId }) =>
    actions.renameGroup(groupId, 'Changed'),
  deleteGroup: ({ actions, groupId }) => actions.deleteGroup(groupId),
});

it.each([...CONTENT_EDITS, ...GROUP_EDITS])(
  'refuses %s for a viewer',
  (_, applyEdit) => {
    const device = createMemberDevice('viewer');

    expect(() => applyEdit(device)).toThrow('role=viewer');
  },
);

it.each(CONTENT_EDITS)(
  'stores %s by an editor as an unsent change',
  (_, applyEdit) => {
    const device = createMemberDevice('editor');
    const writeEntry = jest.spyOn(
      device.stores.workspaces.getActive().records,
      'writeEntry',
    );

    applyEdit(device);

    expect(writeEntry).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ syncState: 'dirty' }),
    );
  },
);

it.each(GROUP_EDITS)('refuses %s for an editor', (_, applyEdit) => {
  const device = createMemberDevice('editor');

  expect(() => applyEdit(device)).toThrow('ownerId=other-user');
});

it('does not count a shared group against the free limit', () => {
  const { actions } = createMemberDevice('editor');

  expect(actions.createGroup('My own').name).toBe('My own');
});
