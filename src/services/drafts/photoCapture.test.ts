import { utimesSync } from 'node:fs';
import { getOriginalsDirectory } from 'src/services/photos/photoPaths';
import {
  createDraftContext,
  createJpeg,
  createSavedIssueContext,
  loadDraftContext,
  queuePick,
  type DraftContext,
} from 'test/support/draftContext';
import { waitUntil } from 'test/support/waitUntil';

const CORRUPT_IMAGE = Buffer.from('not an image');

/** Takes a photo whose resizing waits until `finishResizing` is called. */
async function startSlowCapture(image: Buffer) {
  const context = createDraftContext();
  const { controls, drafts, target } = context;
  drafts.changeFields(target, { title: 'Loose hinge' });
  controls.setState({ isProcessingPaused: true });
  queuePick(context, [image]);
  const capture = drafts.addPhotos(target, 'camera');
  await waitUntil(() => drafts.pendingImports.getState().length > 0);
  function finishResizing() {
    controls.setState({ isProcessingPaused: false });
    return capture;
  }
  return { ...context, finishResizing };
}

describe('adding photos', () => {
  it('keeps the order of several library photos', async () => {
    const context = createDraftContext();
    queuePick(context, await Promise.all([900, 10, 300].map(createJpeg)));

    await context.drafts.addPhotos(context.target, 'library');

    expect(context.getDraft().photos.map(({ width }) => width)).toEqual([
      900, 10, 300,
    ]);
  });

  it('removes the temporary files of the picker', async () => {
    const { adapters, pickPhotos } = createDraftContext();

    await pickPhotos(2);

    expect(await adapters.imagePicker.listTemporaryFiles()).toEqual([]);
  });

  it('leaves no draft when the camera is cancelled', async () => {
    const { drafts, target, getDraft } = createDraftContext();

    await drafts.addPhotos(target, 'camera');

    expect(getDraft()).toBeUndefined();
  });

  it('opens one camera for two simultaneous requests', async () => {
    const { adapters, drafts, target } = createDraftContext();
    const openCamera = jest.spyOn(adapters.imagePicker, 'openCamera');

    await Promise.all([
      drafts.addPhotos(target, 'camera'),
      drafts.addPhotos(target, 'camera'),
    ]);

    expect(openCamera).toHaveBeenCalledTimes(1);
  });

  it('keeps the readable photos beside a corrupt one', async () => {
    const context = createDraftContext();
    queuePick(context, [CORRUPT_IMAGE, await createJpeg()]);

    const capture = context.drafts.addPhotos(context.target, 'library');

    await expect(capture).rejects.toMatchObject({ code: 'unreadable_image' });
    expect(context.getDraft().photos).toHaveLength(1);
  });

  it('reports the photos that the library could not provide', async () => {
    const { adapters, drafts, target } = createDraftContext();
    jest
      .spyOn(adapters.imagePicker, 'openLibrary')
      .mockResolvedValue({ status: 'picked', paths: [], unreadableCount: 2 });

    await expect(drafts.addPhotos(target, 'library')).rejects.toThrow(
      'unreadableCount=2',
    );
  });

  it('keeps ten photos and refuses the eleventh', async () => {
    const { pickPhotos, getContent } = await createSavedIssueContext(8);

    await expect(pickPhotos(3)).rejects.toMatchObject({
      code: 'too_many_photos',
    });

    expect(getContent().photos).toHaveLength(10);
  });

  it('removes the temporary file of a refused eleventh photo', async () => {
    const { adapters, pickPhotos } = await createSavedIssueContext(8);

    await pickPhotos(3).catch(() => null);

    expect(await adapters.imagePicker.listTemporaryFiles()).toEqual([]);
  });

  it.each([
    ['open', false],
    ['complete', true],
  ] as const)(
    'gives a photo of a saved %s issue isAfter=%s',
    async (status, isAfter) => {
      const { drafts, target, pickPhotos, getContent } =
        await createSavedIssueContext();
      drafts.changeFields(target, { status });

      await pickPhotos();

      expect(getContent().photos).toMatchObject([{ isAfter }]);
    },
  );
});

describe('while a photo is being resized', () => {
  it('saves the issue with the photo', async () => {
    const { drafts, target, finishResizing, listSavedPhotos } =
      await startSlowCapture(await createJpeg());

    await Promise.all([drafts.saveIssue(target), finishResizing()]);

    expect(listSavedPhotos()).toHaveLength(1);
  });

  it('does not save the issue when the photo fails', async () => {
    const { drafts, target, finishResizing, listSavedIssues } =
      await startSlowCapture(CORRUPT_IMAGE);

    await Promise.allSettled([drafts.saveIssue(target), finishResizing()]);

    expect(listSavedIssues()).toEqual([]);
  });

  it('leaves nothing behind when the draft is discarded', async () => {
    const { adapters, drafts, target, workspace, getDraft, finishResizing } =
      await startSlowCapture(await createJpeg());

    await drafts.discardDraft(target.issueId);
    await finishResizing();

    expect(getDraft()).toBeUndefined();
    expect(
      await adapters.files.listDirectory(getOriginalsDirectory(workspace)),
    ).toEqual([]);
  });
});

describe('after the app is killed with the camera open', () => {
  async function killDuringCapture(image: Buffer) {
    const context = createDraftContext();
    const { listTemporaryFiles } = context.adapters.imagePicker;
    queuePick(context, [image], true);
    context.drafts.addPhotos(context.target, 'camera');
    await waitUntil(
      async () => (await listTemporaryFiles())[0]?.byteCount === image.length,
    );
    return context;
  }

  async function relaunchApp(context: DraftContext) {
    const relaunched = loadDraftContext(context);
    relaunched.drafts.start();
    await waitUntil(() => !relaunched.getDraft()?.pickerOpenedAt);
    return relaunched;
  }

  it('recovers the photo that the camera wrote', async () => {
    const context = await killDuringCapture(await createJpeg(123));

    const { getDraft } = await relaunchApp(context);

    expect(getDraft().photos).toMatchObject([{ width: 123 }]);
  });

  it('removes the blank draft when the camera left an empty file', async () => {
    const context = await killDuringCapture(Buffer.alloc(0));

    const { getDraft } = await relaunchApp(context);

    expect(getDraft()).toBeUndefined();
  });

  it('ignores a file from before the camera opened', async () => {
    const context = await killDuringCapture(await createJpeg());
    const [file] = await context.adapters.imagePicker.listTemporaryFiles();
    utimesSync(file.path, 1, 1);

    const { getContent } = await relaunchApp(context);

    expect(getContent().photos).toEqual([]);
  });

  it('tells the user about a photo that was only partly written', async () => {
    const context = await killDuringCapture(CORRUPT_IMAGE);

    const { stores } = await relaunchApp(context);

    expect(stores.notices.getState().latest?.text).toContain(
      'could not be recovered',
    );
  });
});
