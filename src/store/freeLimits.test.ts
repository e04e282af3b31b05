import { range } from 'es-toolkit';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { createTestContext } from 'test/support/testDevice';
import { getIssue } from './queries';

/** One group, three projects, and 30 issues in the first project. */
function createDeviceAtLimits() {
  const context = createTestContext();
  const { id: projectId, groupId } = addProject(context);
  range(2).forEach(() => addProject(context, { groupId }));
  const [issue] = range(30).map(() => addIssue(context, projectId));
  const createRecord = {
    groups: () => context.actions.createGroup('Block B'),
    projects: () => addProject(context, { groupId }),
    issues: () => addIssue(context, projectId),
  };
  const deleteRecord = {
    groups: () => context.actions.deleteGroup(groupId),
    projects: () => context.actions.deleteProject(projectId),
    issues: () => context.actions.deleteIssues([issue.id]),
  };
  return { context, createRecord, deleteRecord };
}

describe.each(['groups', 'projects', 'issues'] as const)(
  'at the limit of %s',
  kind => {
    it('refuses one more without premium', () => {
      const { createRecord } = createDeviceAtLimits();

      expect(createRecord[kind]).toThrow(`FREE_LIMITS.${kind}`);
    });

    it('allows one more with premium', () => {
      const { context, createRecord } = createDeviceAtLimits();

      setCachedPremium(context, true);

      expect(createRecord[kind]()).toMatchObject({ deleted: false });
    });

    it('allows one more after a deletion', () => {
      const { createRecord, deleteRecord } = createDeviceAtLimits();

      deleteRecord[kind]();

      expect(createRecord[kind]()).toMatchObject({ deleted: false });
    });
  },
);

it('keeps an issue past the limit editable after a lapse', () => {
  const { context, createRecord } = createDeviceAtLimits();
  setCachedPremium(context, true);
  const { id } = createRecord.issues();
  setCachedPremium(context, false);

  context.actions.updateIssues([id], { title: 'Changed' });

  expect(getIssue(context.stores.workspaces.getActive(), id)?.title).toBe(
    'Changed',
  );
});
