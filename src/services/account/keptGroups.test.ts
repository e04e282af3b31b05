import { readFileSync } from 'node:fs';
import { intersection } from 'es-toolkit';
import { createSyncError } from 'src/domain/sync/syncErrors';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import type { Actions } from 'src/store/actions/createActions';
import {
  getAssignee,
  getRole,
  listAllIssues,
  listPhotos,
} from 'src/store/queries';
import type { Issue } from 'src/types/records';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import {
  LAPSED_STATUS,
  listVisibleGroupNames,
} from 'test/support/accountContext';
import { launchWithAccountGroup, UNREACHABLE } from 'test/support/accountGroup';
import { readWorkspaceContent } from 'test/support/groupContent';

const { email } = TEST_CREDENTIALS;

describe('keeping the groups', () => {
  it('copies every record under a new id', async () => {
    const { deleteAccount, stores, workspace } = await launchWithAccountGroup();
    const originalIds = readWorkspaceContent(workspace).recordIds;

    await deleteAccount();

    const { recordIds } = readWorkspaceContent(stores.workspaces.getActive());
    expect(recordIds).toHaveLength(originalIds.length);
    expect(intersection(recordIds, originalIds)).toEqual([]);
  });

  it('preserves the references between records, drafts and files', async () => {
    const { deleteAccount, stores } = await launchWithAccountGroup();

    await deleteAccount();

    const local = stores.workspaces.getActive();
    const [issue] = listAllIssues(local);
    const [photo] = listPhotos(local, issue.id);
    expect(getRole(local, issue.groupId)).toBe('owner');
    expect(getAssignee(local, issue.assigneeId)?.name).toBe('Acme Roofing');
    expect(readFileSync(getOriginalPath(local, photo.id), 'utf8')).toBe(
      'original',
    );
    expect(local.drafts.getState()[issue.id].afterFlags).toEqual({
      [photo.id]: true,
    });
  });

  it('marks an uploaded photo as never uploaded', async () => {
    const { deleteAccount, photo, stores, workspace } =
      await launchWithAccountGroup();
    workspace.records.writeEntry('photos', {
      ...workspace.records.tables.photos.getEntry(photo.id)!,
      record: { ...photo, remoteKey: 'key' },
      syncState: 'synced',
      hasSynced: true,
    });

    await deleteAccount();

    const { photos } = stores.workspaces.getActive().records.tables;
    expect(photos.listEntries()).toMatchObject([
      { record: { remoteKey: null }, syncState: 'dirty', hasSynced: false },
    ]);
  });

  it("leaves out other people's groups", async () => {
    const context = await launchWithAccountGroup();
    const { records } = context.workspace;
    const sharedGroup = context.actions.createGroup('Shared');
    records.writeEntry('groups', {
      ...records.tables.groups.getEntry(sharedGroup.id)!,
      record: { ...sharedGroup, ownerId: 'other-user' },
    });

    await context.deleteAccount();

    expect(listVisibleGroupNames(context)).toEqual(['Block A']);
  });

  it('includes a group that the final sync brings', async () => {
    const context = await launchWithAccountGroup();
    context.sync.syncNow.mockImplementation(async () => {
      context.actions.createGroup('Block B');
    });

    await context.deleteAccount();

    expect(listVisibleGroupNames(context)).toEqual(['Block A', 'Block B']);
  });

  it('downloads the originals without syncing after a lapse', async () => {
    const { deleteAccount, gateway, media, sync, workspace } =
      await launchWithAccountGroup();
    gateway.setEntitlement(workspace.id, LAPSED_STATUS);

    await deleteAccount();

    expect(sync.syncNow).not.toHaveBeenCalled();
    expect(media.downloadAllOriginals).toHaveBeenCalled();
  });

  it('succeeds when only the server knows of a lapse', async () => {
    const context = await launchWithAccountGroup();
    context.sync.syncNow.mockRejectedValue(
      createSyncError('premium_required', 'expiresAt has passed'),
    );

    await context.deleteAccount();

    expect(listVisibleGroupNames(context)).toEqual(['Block A']);
  });

  it.each<[string, (actions: Actions, issue: Issue) => void]>([
    ['group', (actions, issue) => actions.deleteGroup(issue.groupId)],
    ['project', (actions, issue) => actions.deleteProject(issue.projectId)],
  ])(
    'includes a %s whose earlier copy was deleted',
    async (_recordName, deleteCopy) => {
      const { account, actions, deleteAccount, gateway, stores } =
        await launchWithAccountGroup();
      const local = stores.workspaces.openWorkspace('local');
      gateway.setAccount(null);
      await account.recoverRevokedGroups();
      deleteCopy(actions, listAllIssues(local)[0]);
      await account.signIn(TEST_CREDENTIALS);

      await deleteAccount();

      expect(listAllIssues(local)).toHaveLength(1);
    },
  );

  it('reuses no id of an earlier copy that was moved into the account', async () => {
    const { account, deleteAccount, gateway, stores, workspace } =
      await launchWithAccountGroup();
    gateway.setAccount(null);
    await account.recoverRevokedGroups();
    await account.signIn(TEST_CREDENTIALS);
    await account.move.acceptMove();
    const accountIds = readWorkspaceContent(workspace).recordIds;

    await deleteAccount();

    const { recordIds } = readWorkspaceContent(stores.workspaces.getActive());
    expect(intersection(recordIds, accountIds)).toEqual([]);
  });

  it('keeps the account when a download fails', async () => {
    const { deleteAccount, gateway, media } = await launchWithAccountGroup();
    media.downloadAllOriginals.mockRejectedValue(UNREACHABLE);

    await expect(deleteAccount()).rejects.toBe(UNREACHABLE);

    expect(gateway.hasUser(email)).toBe(true);
  });

  it('keeps the account when the copy does not fit on the disk', async () => {
    const { deleteAccount, device, gateway } = await launchWithAccountGroup();
    device.controls.setState({ isDiskFull: true });

    await expect(deleteAccount()).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(gateway.hasUser(email)).toBe(true);
  });

  it('makes one current copy when a failed deletion is repeated', async () => {
    const context = await launchWithAccountGroup();
    jest
      .spyOn(context.gateway, 'deleteAccount')
      .mockRejectedValueOnce(UNREACHABLE);
    await expect(context.deleteAccount()).rejects.toBe(UNREACHABLE);
    context.actions.renameGroup(context.groupId, 'Block B');

    await context.deleteAccount();

    expect(listVisibleGroupNames(context)).toEqual(['Block B']);
  });
});
