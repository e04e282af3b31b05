import { addAssignee, addIssue, addProject } from 'dev/sampleData/builders';
import { createServiceContext } from 'src/services/serviceContext';
import { getIssue } from 'src/store/queries';
import { createPhoto } from 'test/support/factories';
import { createTestContext } from 'test/support/testDevice';

function createDeviceWithIssue(fields = {}) {
  const context = createTestContext();
  const issue = addIssue(context, addProject(context).id, fields);
  const readIssue = () =>
    getIssue(context.stores.workspaces.getActive(), issue.id);
  return { ...context, issue, readIssue };
}

it('keeps an issue across a relaunch', () => {
  const { adapters, issue } = createDeviceWithIssue();

  const { stores } = createServiceContext(adapters);

  expect(getIssue(stores.workspaces.getActive(), issue.id)).toEqual(issue);
});

it('numbers the issues of each project from 1', () => {
  const device = createDeviceWithIssue();
  const otherProject = addProject(device, { groupId: device.issue.groupId });

  const issues = [
    addIssue(device, device.issue.projectId),
    addIssue(device, otherProject.id),
  ];

  expect(issues.map(issue => issue.number)).toEqual([2, 1]);
});

it('does not reuse the number of a deleted issue after a relaunch', () => {
  const { actions, adapters, issue } = createDeviceWithIssue();
  actions.deleteIssues([issue.id]);

  const nextIssue = addIssue(createServiceContext(adapters), issue.projectId);

  expect(nextIssue.number).toBe(2);
});

it('records the time of completion', () => {
  const { actions, adapters, issue, readIssue } = createDeviceWithIssue();
  jest.spyOn(adapters.clock, 'now').mockReturnValue(1_800_000_000_000);

  actions.updateIssues([issue.id], { status: 'complete' });

  expect(readIssue()?.completedAt).toBe(1_800_000_000_000);
});

it('keeps the time of completion when a complete issue is completed again', () => {
  const { actions, controls, issue, readIssue } = createDeviceWithIssue({
    status: 'complete',
  });
  controls.setState({ clockOffsetMs: 60_000 });

  actions.updateIssues([issue.id], { status: 'complete' });

  expect(readIssue()?.completedAt).toBe(issue.completedAt);
});

it('clears the time of completion on reopening', () => {
  const { actions, issue, readIssue } = createDeviceWithIssue({
    status: 'complete',
  });

  actions.updateIssues([issue.id], { status: 'in_progress' });

  expect(readIssue()?.completedAt).toBeNull();
});

it('restores the original time of completion on undo', () => {
  const { actions, controls, issue, readIssue } = createDeviceWithIssue({
    status: 'complete',
  });
  controls.setState({ clockOffsetMs: 60_000 });
  actions.updateIssues([issue.id], { status: 'open' });

  actions.restoreStatuses([issue]);

  expect(readIssue()).toMatchObject({
    status: 'complete',
    completedAt: issue.completedAt,
  });
});

it('leaves the issue unchanged when the disk is full', () => {
  const { actions, controls, issue, readIssue } = createDeviceWithIssue();
  controls.setState({ isDiskFull: true });

  expect(() => actions.updateIssues([issue.id], { title: 'Changed' })).toThrow(
    'isDiskFull',
  );
  expect(readIssue()).toBe(issue);
});

it('hides an issue when its project is deleted', () => {
  const { actions, issue, readIssue } = createDeviceWithIssue();

  actions.deleteProject(issue.projectId);

  expect(readIssue()).toBeUndefined();
});

it('unassigns the issues of a deleted assignee', () => {
  const device = createDeviceWithIssue();
  const assignee = addAssignee(device, device.issue.groupId);
  device.actions.updateIssues([device.issue.id], { assigneeId: assignee.id });

  device.actions.deleteAssignee(assignee.id);

  expect(device.readIssue()?.assigneeId).toBeNull();
});

it('does not assign an issue to a deleted assignee', () => {
  const device = createDeviceWithIssue();
  const assignee = addAssignee(device, device.issue.groupId);
  device.actions.deleteAssignee(assignee.id);

  device.actions.updateIssues([device.issue.id], { assigneeId: assignee.id });

  expect(device.readIssue()?.assigneeId).toBeNull();
});

it('refuses an eleventh photo', () => {
  const { actions, issue } = createDeviceWithIssue();
  for (let index = 0; index < 10; index++) {
    actions.addPhoto(issue.id, createPhoto());
  }

  expect(() => actions.addPhoto(issue.id, createPhoto())).toThrow(
    'photoCount=11',
  );
});
