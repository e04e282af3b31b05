import { range } from 'es-toolkit';
import { addIssue } from 'dev/sampleData/builders';
import { FREE_LIMITS } from 'src/domain/limits';
import { getDerivedPath } from 'src/services/photos/photoPaths';
import { listPhotos } from 'src/store/queries';
import {
  createDraftContext,
  createSavedIssueContext,
  loadDraftContext,
  type DraftContext,
} from 'test/support/draftContext';

/** Saves until the process dies after `writeCount` record writes, and relaunches. */
async function interruptSave(context: DraftContext, writeCount: number) {
  const { records, drafts } = context.workspace;
  const { writeEntry } = records;
  const killProcess = () => {
    throw new Error('process killed');
  };
  const write = jest
    .spyOn(records, 'writeEntry')
    .mockImplementation(killProcess);
  range(writeCount).forEach(() => write.mockImplementationOnce(writeEntry));
  jest.spyOn(drafts, 'removeItem').mockImplementation(killProcess);
  await expect(context.drafts.saveIssue(context.target)).rejects.toThrow(
    'process killed',
  );
  return loadDraftContext(context);
}

describe('a new issue', () => {
  it('is saved with its initial values and its changes', async () => {
    const { drafts, target } = createDraftContext();
    const nextTarget = { ...target, initialFields: { location: 'Hall' } };
    drafts.changeFields(nextTarget, { title: ' Loose hinge ' });

    const issue = await drafts.saveIssue(target);

    expect(issue).toMatchObject({ title: 'Loose hinge', location: 'Hall' });
  });

  it('has no draft after saving', async () => {
    const { getDraft } = await createSavedIssueContext(1);

    expect(getDraft()).toBeUndefined();
  });

  it('has its report copies prepared after saving', async () => {
    const { adapters, workspace, listSavedPhotos } =
      await createSavedIssueContext(1);

    const path = getDerivedPath(workspace, listSavedPhotos()[0], 'reportSmall');

    expect(await adapters.files.exists(path)).toBe(true);
  });

  it('is created once by two simultaneous saves', async () => {
    const { drafts, target, pickPhotos, listSavedIssues, listSavedPhotos } =
      createDraftContext();
    drafts.changeFields(target, { title: 'Loose hinge' });
    await pickPhotos();

    await Promise.all([drafts.saveIssue(target), drafts.saveIssue(target)]);

    expect([listSavedIssues().length, listSavedPhotos().length]).toEqual([
      1, 1,
    ]);
  });

  it.each<[string, (context: DraftContext) => void]>([
    [
      'invalid_input',
      ({ drafts, target }) => drafts.changeFields(target, { title: ' ' }),
    ],
    ['storage_full', ({ controls }) => controls.setState({ isDiskFull: true })],
    [
      'limit_reached',
      context =>
        range(FREE_LIMITS.issues).forEach(() =>
          addIssue(context, context.target.projectId),
        ),
    ],
  ])('keeps its draft when refused with %s', async (code, causeRefusal) => {
    const context = createDraftContext();
    const { drafts, target } = context;
    drafts.changeFields(target, { title: 'Loose hinge', location: 'Hall' });
    causeRefusal(context);

    await expect(drafts.saveIssue(target)).rejects.toMatchObject({ code });

    expect(context.getDraft().changedFields.location).toBe('Hall');
  });

  it.each([0, 1, 2, 3])(
    'is completed after a crash at write %d',
    async writeCount => {
      const context = createDraftContext();
      context.drafts.changeFields(context.target, { title: 'Loose hinge' });
      const photoIds = await context.pickPhotos(2);
      const relaunched = await interruptSave(context, writeCount);

      await relaunched.drafts.saveIssue(context.target);

      expect(relaunched.listSavedIssues()).toMatchObject([{ number: 1 }]);
      expect(relaunched.listSavedPhotos().map(({ id }) => id)).toEqual(
        photoIds,
      );
    },
  );

  it('keeps the file of a written photo when its interrupted draft is discarded', async () => {
    const context = createDraftContext();
    const [photoId] = await context.pickPhotos(2);
    context.drafts.changeFields(context.target, { title: 'Loose hinge' });
    const { drafts, photos, workspace } = await interruptSave(context, 2);

    await drafts.discardDraft(context.target.issueId);

    expect(await photos.getSourcePath(workspace, photoId)).not.toBeNull();
  });
});

describe('a saved issue', () => {
  it('is not written when nothing changed', async () => {
    const { drafts, target, workspace } = await createSavedIssueContext(2);
    const { revision } = workspace.records.getState();

    await drafts.saveIssue(target);

    expect(workspace.records.getState().revision).toBe(revision);
  });

  it('has only the changed photo written', async () => {
    const { drafts, target, workspace, photoIds } =
      await createSavedIssueContext(3);
    drafts.toggleAfterFlag(target, photoIds[1]);

    await drafts.saveIssue(target);

    expect(workspace.records.getState().changedKeys).toEqual([
      { collection: 'photos', id: photoIds[1] },
    ]);
  });

  it('stores the order of saved and added photos', async () => {
    const { drafts, target, photoIds, pickPhotos, listSavedPhotos } =
      await createSavedIssueContext(2);
    const [addedId] = await pickPhotos();
    drafts.movePhoto(target, addedId, 0);

    await drafts.saveIssue(target);

    expect(listSavedPhotos().map(({ id }) => id)).toEqual([
      addedId,
      ...photoIds,
    ]);
  });

  it('can have one of ten photos replaced', async () => {
    const { drafts, target, photoIds, pickPhotos, listSavedPhotos } =
      await createSavedIssueContext(10);
    await drafts.removePhoto(target, photoIds[0]);
    const addedIds = await pickPhotos();

    await drafts.saveIssue(target);

    expect(listSavedPhotos().map(({ id }) => id)).toEqual([
      ...photoIds.slice(1),
      ...addedIds,
    ]);
  });
});

describe('an issue that changes during the edit', () => {
  it('keeps the typed field and takes the other changes', async () => {
    const { actions, drafts, target } = await createSavedIssueContext();
    drafts.changeFields(target, { title: 'Typed title' });
    actions.updateIssues([target.issueId], {
      title: 'Remote title',
      priority: 'high',
    });
    drafts.changeFields(target, { location: 'Hall' });

    const issue = await drafts.saveIssue(target);

    expect(issue).toMatchObject({
      title: 'Typed title',
      priority: 'high',
      location: 'Hall',
    });
  });

  it('is left unchanged when the photos now exceed the limit', async () => {
    const {
      actions,
      drafts,
      target,
      pickPhotos,
      listSavedPhotos,
      listSavedIssues,
    } = await createSavedIssueContext(9);
    drafts.changeFields(target, { title: 'Typed title' });
    await pickPhotos();
    actions.addPhoto(target.issueId, { ...listSavedPhotos()[0], id: 'remote' });

    await expect(drafts.saveIssue(target)).rejects.toThrow('photoCount=11');

    expect(listSavedIssues()[0].title).toBe('Loose hinge');
  });

  it('becomes a new issue, with its added photos, when it was deleted', async () => {
    const { actions, drafts, target, workspace, pickPhotos } =
      await createSavedIssueContext();
    drafts.changeFields(target, { description: 'Typed text' });
    const [photoId] = await pickPhotos();
    actions.deleteIssues([target.issueId]);

    const issue = await drafts.saveIssue(target);

    expect(issue).toMatchObject({
      number: 2,
      title: 'Loose hinge',
      description: 'Typed text',
    });
    expect(listPhotos(workspace, issue.id)).toMatchObject([{ id: photoId }]);
  });

  it('is replaced once when the save after its deletion is interrupted', async () => {
    const context = await createSavedIssueContext();
    context.drafts.changeFields(context.target, { title: 'Typed title' });
    context.actions.deleteIssues([context.issue.id]);
    const { drafts, listSavedIssues } = await interruptSave(context, 1);

    await drafts.saveIssue(context.target);

    expect(listSavedIssues()).toMatchObject([{ title: 'Typed title' }]);
  });
});
