import {
  createDraftContext,
  createSavedIssueContext,
  loadDraftContext,
} from 'test/support/draftContext';
import { makeGroupReadOnly } from 'test/support/memberships';

it('stores every change for the next launch', () => {
  const context = createDraftContext();

  context.drafts.changeFields(context.target, { title: 'Loose h' });

  expect(loadDraftContext(context).getContent().fields.title).toBe('Loose h');
});

it('removes the draft when its changes are reverted', async () => {
  const { drafts, target, getDraft, photoIds } = await createSavedIssueContext(
    1,
  );
  drafts.changeFields(target, { status: 'complete' });
  drafts.toggleAfterFlag(target, photoIds[0]);

  drafts.changeFields(target, { status: 'open' });
  drafts.toggleAfterFlag(target, photoIds[0]);

  expect(getDraft()).toBeUndefined();
});

it('saves the text that was typed while the disk was full', async () => {
  const { controls, drafts, target } = createDraftContext();
  controls.setState({ isDiskFull: true });
  drafts.changeFields(target, { title: 'Loose hinge' });
  controls.setState({ isDiskFull: false });

  const issue = await drafts.saveIssue(target);

  expect(issue.title).toBe('Loose hinge');
});

it('refuses the changes of a viewer', async () => {
  const context = await createSavedIssueContext();
  makeGroupReadOnly(context, context.issue.groupId);

  expect(() =>
    context.drafts.changeFields(context.target, { title: 'Changed' }),
  ).toThrow('role=viewer');
});

it('removes the file of an unsaved photo that is removed', async () => {
  const { drafts, photos, target, workspace, pickPhotos } =
    createDraftContext();
  const [photoId] = await pickPhotos();

  await drafts.removePhoto(target, photoId);

  expect(await photos.getSourcePath(workspace, photoId)).toBeNull();
});

describe('discarding', () => {
  it('removes the files of added photos', async () => {
    const { drafts, photos, target, workspace, pickPhotos } =
      await createSavedIssueContext();
    const [addedId] = await pickPhotos();

    await drafts.discardDraft(target.issueId);

    expect(await photos.getSourcePath(workspace, addedId)).toBeNull();
  });

  it('brings back a saved photo that was removed', async () => {
    const { drafts, photos, target, workspace, photoIds, getContent } =
      await createSavedIssueContext(1);
    await drafts.removePhoto(target, photoIds[0]);

    await drafts.discardDraft(target.issueId);

    expect(
      await photos.getSourcePath(workspace, getContent().photos[0].id),
    ).not.toBeNull();
  });
});
