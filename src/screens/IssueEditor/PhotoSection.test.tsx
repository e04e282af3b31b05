import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { listPhotos } from 'src/store/queries';
import {
  createDraftContext,
  createJpeg,
  createSavedIssueContext,
  queuePick,
} from 'test/support/draftContext';
import { enterText, pressButton } from 'test/support/renderApp';
import { renderIssueList } from 'test/support/renderIssueList';

async function openIssueWithPhotos(photoCount: number) {
  const context = await createSavedIssueContext(photoCount);
  const app = await renderIssueList(context);
  await pressButton(/Loose hinge/);
  return { ...app, photoIds: context.photoIds };
}

describe('the camera', () => {
  it('returns to the list without a draft when it is cancelled', async () => {
    const { readStorage } = await renderIssueList(createDraftContext());

    await pressButton('Snap issue');

    expect(await screen.findByLabelText('Snap issue')).toBeVisible();
    expect(readStorage().workspace.drafts.getState()).toEqual({});
  });

  it('shows no error on the next form after a second tap on "Save and next"', async () => {
    const app = await renderIssueList(createDraftContext());
    await pressButton('New issue');
    await enterText('Title', 'Loose hinge');
    queuePick(app, [], true);

    await pressButton('Save and next');
    await pressButton('Save and next');

    expect(screen.queryByText('Enter a title.')).toBeNull();
  });
});

describe('a denied camera permission', () => {
  async function snapWithoutPermission() {
    const app = await renderIssueList(createDraftContext());
    app.controls.setState({ deniedSources: ['camera'] });
    await pressButton('Snap issue');
    await screen.findByText(/Camera access is turned off/);
    return app;
  }

  it('disables only the camera', async () => {
    await snapWithoutPermission();

    expect(screen.getByLabelText('Camera')).toBeDisabled();
    expect(screen.getByLabelText('Library')).toBeEnabled();
  });

  it('links to the system settings', async () => {
    const { controls } = await snapWithoutPermission();

    await pressButton('Open settings');

    expect(controls.getState().openedUrls).toEqual(['app-settings:']);
  });

  it('is read again when the app returns to the foreground', async () => {
    const { controls } = await snapWithoutPermission();
    await act(async () => controls.setState({ isForeground: false }));

    await act(async () =>
      controls.setState({ isForeground: true, deniedSources: [] }),
    );

    expect(screen.getByLabelText('Camera')).toBeEnabled();
  });
});

it('saves one issue with its photo after a double tap during resizing', async () => {
  const app = await renderIssueList(createDraftContext());
  await pressButton('New issue');
  await enterText('Title', 'Loose hinge');
  app.controls.setState({ isProcessingPaused: true });
  queuePick(app, [await createJpeg()]);
  await pressButton('Camera');
  await screen.findByLabelText('Adding photo');

  await act(async () =>
    range(2).forEach(() => fireEvent.press(screen.getByLabelText('Save'))),
  );
  app.controls.setState({ isProcessingPaused: false });
  await screen.findByLabelText('Snap issue');

  const { workspace, listSavedIssues } = app.readStorage();
  const photoCounts = listSavedIssues().map(
    ({ id }) => listPhotos(workspace, id).length,
  );
  expect(photoCounts).toEqual([1]);
});

it('explains a corrupt image', async () => {
  queuePick(await openIssueWithPhotos(0), [Buffer.from('not an image')]);

  await pressButton('Library');

  expect(await screen.findByText(/empty or damaged/)).toBeOnTheScreen();
});

it('explains the limit in place of offering an eleventh photo', async () => {
  await openIssueWithPhotos(10);

  expect(await screen.findByText(/can hold 10 photos/)).toBeVisible();
  expect(screen.queryByLabelText('Camera')).toBeNull();
});

describe('the photo menu', () => {
  it.each([
    [['Move earlier'], [1, 0]],
    [['Remove photo', 'Remove'], [0]],
  ])('applies %j to the second photo', async (buttonNames, expectedIndexes) => {
    const { photoIds, readStorage } = await openIssueWithPhotos(2);

    for (const name of ['Options for photo 2', ...buttonNames, 'Save']) {
      await pressButton(name);
    }

    const savedPhotos = readStorage().listSavedPhotos();
    expect(savedPhotos.map(({ id }) => photoIds.indexOf(id))).toEqual(
      expectedIndexes,
    );
  });

  it('labels a photo as After', async () => {
    await openIssueWithPhotos(1);

    await pressButton('Options for photo 1');
    await pressButton(/^Label as “After”/);

    expect(screen.getByLabelText('Photo 1, After')).toBeVisible();
  });
});
