import { attempt } from 'es-toolkit';
import { addIssue, CENTER_CIRCLE } from 'dev/sampleData/builders';
import { getIssue, getRole } from 'src/store/queries';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import {
  launchAccountService,
  listVisibleGroupNames,
  signInAsPremium,
  type AccountContext,
} from 'test/support/accountContext';
import { createJpeg, queuePick } from 'test/support/draftContext';
import { createCrashingDevice } from 'test/support/faultInjection';
import {
  addGroupContent,
  readWorkspaceContent,
} from 'test/support/groupContent';
import { createTestDevice, type TestDevice } from 'test/support/testDevice';
import { waitUntil } from 'test/support/waitUntil';

function getMoveStatus({ account }: AccountContext) {
  return account.move.state.getState().status;
}

async function subscribeWithLocalGroup(device?: TestDevice) {
  const context = launchAccountService(device);
  const local = context.stores.workspaces.getActive();
  const records = addGroupContent(context);
  const localContent = readWorkspaceContent(local);
  await signInAsPremium(context);
  const target = context.stores.workspaces.getActive();
  return { ...context, ...records, local, localContent, target };
}

describe('the question', () => {
  it('is asked when a premium account hides local groups', async () => {
    const context = await subscribeWithLocalGroup();

    expect(getMoveStatus(context)).toBe('asking');
  });

  it('is not asked without local groups', async () => {
    const context = launchAccountService();

    await signInAsPremium(context);

    expect(getMoveStatus(context)).toBe('idle');
  });

  it('is not asked of a free account', async () => {
    const context = launchAccountService();
    context.actions.createGroup('Block A');

    await context.account.createAccount(TEST_CREDENTIALS);

    expect(getMoveStatus(context)).toBe('idle');
  });

  it('is asked again at launch while it is unanswered', async () => {
    const { device } = await subscribeWithLocalGroup();

    expect(getMoveStatus(launchAccountService(device))).toBe('asking');
  });

  it('is not asked at launch after it was declined', async () => {
    const { account, device } = await subscribeWithLocalGroup();

    account.move.declineMove();

    expect(getMoveStatus(launchAccountService(device))).toBe('idle');
  });

  it('closes when the server ends the session', async () => {
    const context = await subscribeWithLocalGroup();

    context.gateway.setAccount(null);

    expect(getMoveStatus(context)).toBe('idle');
  });
});

describe('an accepted move', () => {
  it('gives the account every record, draft, report and file', async () => {
    const { account, localContent, target } = await subscribeWithLocalGroup();

    await account.move.acceptMove();

    expect(readWorkspaceContent(target)).toEqual(localContent);
  });

  it('empties the local workspace and its backup', async () => {
    const { account, backup, local } = await subscribeWithLocalGroup();

    await account.move.acceptMove();

    expect(readWorkspaceContent(local)).toEqual({
      recordIds: [],
      drafts: {},
      reports: {},
      files: {},
    });
    expect(backup.clearWorkspaceBackup).toHaveBeenCalledWith('local');
  });

  it('makes the account the owner of unsent records', async () => {
    const { account, groupId, issue, target } = await subscribeWithLocalGroup();

    await account.move.acceptMove();

    expect(getRole(target, groupId)).toBe('owner');
    expect(target.records.tables.issues.getEntry(issue.id)).toMatchObject({
      record: { ...issue, createdBy: target.id },
      syncState: 'dirty',
      hasSynced: false,
    });
  });

  it('keeps the unsaved marks of a photo', async () => {
    const { account, local, photo, target } = await subscribeWithLocalGroup();
    const draft = { id: photo.id, markup: CENTER_CIRCLE };
    local.markupDrafts.setItem(draft);

    await account.move.acceptMove();

    expect(target.markupDrafts.getState()).toEqual({ [photo.id]: draft });
  });

  it('keeps the project that was viewed last', async () => {
    const { account, projectId, target } = await subscribeWithLocalGroup();

    await account.move.acceptMove();

    expect(target.metadata.getState().lastProjectId).toBe(projectId);
  });

  it('does not free the number of a deleted issue', async () => {
    const context = launchAccountService();
    const { issue, projectId } = addGroupContent(context);
    context.actions.deleteIssues([issue.id]);
    await signInAsPremium(context);

    await context.account.move.acceptMove();

    expect(addIssue(context, projectId).number).toBe(2);
  });

  it('includes a photo that is still being imported', async () => {
    const context = launchAccountService();
    const { account, drafts, photos, stores } = context;
    const { issue, projectId } = addGroupContent(context);
    const { importPhoto } = photos;
    jest.spyOn(photos, 'importPhoto').mockImplementation(async (...args) => {
      await waitUntil(() => stores.workspaces.getActive().id !== 'local');
      return importPhoto(...args);
    });
    queuePick(context.device, [await createJpeg()]);
    const capture = drafts.addPhotos(
      { projectId, issueId: issue.id },
      'camera',
    );
    await waitUntil(() => drafts.pendingImports.getState().length > 0);
    await signInAsPremium(context);

    await Promise.all([account.move.acceptMove(), capture]);

    const target = stores.workspaces.getActive();
    expect(target.drafts.getState()[issue.id].photos).toHaveLength(2);
  });

  it('merges with a copy that both workspaces have edited since', async () => {
    const { account, actions, issue, local, target } =
      await subscribeWithLocalGroup();
    jest.spyOn(local.drafts, 'removeItem').mockImplementationOnce(() => {
      throw new Error('remove failed');
    });
    await account.move.acceptMove();
    account.move.declineMove();
    actions.updateIssues([issue.id], { location: 'Kitchen' });
    await account.signOut();
    actions.updateIssues([issue.id], { priority: 'high' });
    await account.signIn(TEST_CREDENTIALS);

    await account.move.acceptMove();

    expect(getIssue(target, issue.id)).toMatchObject({
      location: 'Kitchen',
      priority: 'high',
    });
  });

  it('finishes at the next launch after a crash at any write', async () => {
    // The first write records the answer; before it, the question is repeated.
    for (let writeCount = 1, hasCrashed = true; hasCrashed; writeCount++) {
      const device = createTestDevice();
      const crashingDevice = createCrashingDevice(device);
      const { account, localContent } = await subscribeWithLocalGroup(
        crashingDevice,
      );
      crashingDevice.crashAfter(writeCount);
      await account.move.acceptMove();
      hasCrashed = crashingDevice.hasCrashed();

      const relaunched = launchAccountService(device);
      await waitUntil(() => getMoveStatus(relaunched) === 'idle');

      const { getActive, openWorkspace } = relaunched.stores.workspaces;
      expect(readWorkspaceContent(getActive())).toEqual(localContent);
      expect(readWorkspaceContent(openWorkspace('local')).recordIds).toEqual(
        [],
      );
    }
  });
});

describe('a move on a full disk', () => {
  async function failMove() {
    const context = await subscribeWithLocalGroup();
    context.device.controls.setState({ isDiskFull: true });
    await context.account.move.acceptMove();
    return context;
  }

  it('reports the failure and keeps the local groups', async () => {
    const { account, local, localContent } = await failMove();

    expect(account.move.state.getState()).toEqual({
      status: 'failed',
      errorMessage: expect.stringContaining('out of storage'),
    });
    expect(readWorkspaceContent(local)).toEqual(localContent);
  });

  it('can be dismissed while the disk is still full', async () => {
    const context = await failMove();

    expect(context.account.move.declineMove).toThrow('isDiskFull=true');

    expect(getMoveStatus(context)).toBe('idle');
  });

  it('frees the space of the files that it had copied', async () => {
    const { account, adapters, target } = await subscribeWithLocalGroup();
    const { copyFile } = adapters.files;
    jest
      .spyOn(adapters.files, 'copyFile')
      .mockImplementationOnce(copyFile)
      .mockImplementationOnce(copyFile)
      .mockRejectedValue(new Error('ENOSPC'));

    await account.move.acceptMove();

    expect(readWorkspaceContent(target).files).toEqual({});
  });

  async function dismissAndSignOut() {
    const context = await subscribeWithLocalGroup();
    const move = context.account.move.acceptMove();
    context.device.controls.setState({ isDiskFull: true });
    await move;
    attempt(context.account.move.declineMove);
    context.device.controls.setState({ isDiskFull: false });
    await context.account.signOut();
    return context;
  }

  it('is not resumed for an account that has signed out', async () => {
    const { device } = await dismissAndSignOut();

    const relaunched = launchAccountService(device);
    await waitUntil(() => getMoveStatus(relaunched) === 'idle');

    expect(listVisibleGroupNames(relaunched)).toEqual(['Block A']);
  });

  it("does not redirect the next account's move", async () => {
    const context = await dismissAndSignOut();
    await signInAsPremium(context, 'other@example.com');

    await context.account.move.acceptMove();

    expect(listVisibleGroupNames(context)).toEqual(['Block A']);
  });

  it('succeeds when it is retried with free space', async () => {
    const context = await failMove();
    context.device.controls.setState({ isDiskFull: false });

    await context.account.move.acceptMove();

    expect(listVisibleGroupNames(context)).toEqual(['Block A']);
  });
});
