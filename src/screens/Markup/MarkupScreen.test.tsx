import { act, screen } from '@testing-library/react-native';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import { createMark } from 'test/support/createMark';
import { createSavedIssueContext } from 'test/support/draftContext';
import {
  CIRCLE,
  dragFinger,
  expectMarks,
  openPhoto,
  renderMarkup,
  sendTouches,
} from 'test/support/markupScreenActions';
import { pressButton, selectOption } from 'test/support/renderApp';
import { renderIssueList } from 'test/support/renderIssueList';

describe('drawing', () => {
  it('saves a mark in the chosen tool and colour', async () => {
    const { saveMarkup } = await renderMarkup();
    await selectOption('Arrow');
    await selectOption('Blue');

    await dragFinger([0.9, 0.9], [0.6, 0.7]);

    const arrow = createMark('arrow', [0.9, 0.9], [0.6, 0.7]);
    expect(await saveMarkup()).toEqual([CIRCLE, { ...arrow, color: 'blue' }]);
  });

  it('remembers the tool and the colour', async () => {
    await renderMarkup();
    await selectOption('Pen');
    await selectOption('Yellow');

    await pressButton('Close');
    await openPhoto();
    await dragFinger([0.9, 0.9], [0.6, 0.7]);

    expectMarks('red circle, yellow line');
  });

  it('leaves no mark for a tap', async () => {
    await renderMarkup();

    await dragFinger([0.9, 0.9]);

    expectMarks('red circle');
  });

  it('leaves no mark when the system cancels the touch', async () => {
    await renderMarkup();
    await sendTouches('onTouchesDown', [0.9, 0.9]);
    await sendTouches('onTouchesMove', [0.6, 0.7]);

    await sendTouches('onTouchesCancel', [0.6, 0.7]);
    await sendTouches('onTouchesUp', [0.6, 0.7]);

    expectMarks('red circle');
  });

  it('puts a mark under the finger on a zoomed photo', async () => {
    const { saveMarkup } = await renderMarkup();
    await sendTouches('onTouchesDown', [0.4, 0.5], [0.6, 0.5]);
    await sendTouches('onTouchesMove', [0.3, 0.5], [0.7, 0.5]);
    await sendTouches('onTouchesUp', [0.3, 0.5], [0.7, 0.5]);
    await screen.findByLabelText('Show whole photo');

    await dragFinger([0, 0], [1, 1]);

    expect(await saveMarkup()).toEqual([
      CIRCLE,
      createMark('circle', [0.25, 0.25], [0.75, 0.75]),
    ]);
  });
});

describe('a saved mark', () => {
  it.each([
    [
      'moved',
      [0.3, 0.4],
      [0.4, 0.5],
      createMark('circle', [0.3, 0.3], [0.6, 0.7]),
    ],
    [
      'resized',
      [0.5, 0.6],
      [0.9, 0.8],
      createMark('circle', [0.2, 0.2], [0.9, 0.8]),
    ],
  ])('can be %s', async (_name, start, end, expectedMark) => {
    const { saveMarkup } = await renderMarkup();
    await selectOption('Select');

    await dragFinger(start, end);

    expect(await saveMarkup()).toEqual([expectedMark]);
  });

  it('can be recoloured after a tap selects it', async () => {
    await renderMarkup();
    await dragFinger([0.2, 0.4]);

    await selectOption('White');

    expectMarks('white circle');
  });

  it('can be deleted without the other marks', async () => {
    await renderMarkup();
    await selectOption('Rectangle');
    await dragFinger([0.7, 0.7], [0.9, 0.9]);
    await dragFinger([0.2, 0.4]);

    await pressButton('Delete mark');

    expectMarks('red rectangle');
  });

  it.each([
    [['Clear all marks'], 'no marks'],
    [['Clear all marks', 'Undo'], 'red circle'],
    [['Clear all marks', 'Undo', 'Redo'], 'no marks'],
  ])('after %j leaves %s', async (buttonNames, expectedDescription) => {
    await renderMarkup();

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expectMarks(expectedDescription);
  });
});

it('discards changes after confirmation', async () => {
  const { readMarkup } = await renderMarkup();
  await pressButton('Clear all marks');

  await pressButton('Close');
  await pressButton('Discard');

  expect(readMarkup()).toEqual([CIRCLE]);
});

it('saves on a retry after flattening failed', async () => {
  const { controls } = await renderMarkup();
  await dragFinger([0.7, 0.7], [0.9, 0.9]);
  controls.setState({ isFlattenFailing: true });
  await pressButton('Save');
  await screen.findByText(/Your marks are safe/);
  controls.setState({ isFlattenFailing: false });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Title')).toBeVisible();
});

it('is read-only for a viewer', async () => {
  await renderMarkup({ isViewer: true });

  await dragFinger([0.7, 0.7], [0.9, 0.9]);

  expectMarks('red circle');
  expect(screen.getByRole('button')).toHaveAccessibleName('Close');
});

it('shows a missing photo once it has downloaded', async () => {
  const context = await createSavedIssueContext(1);
  const { adapters, workspace, photoIds } = context;
  const downloadPath = `${context.rootDirectory}/download.jpg`;
  await adapters.files.moveFile(
    getOriginalPath(workspace, photoIds[0]),
    downloadPath,
  );
  const { services } = await renderIssueList(context);
  await pressButton(/Loose hinge/);
  await pressButton('Photo 1');
  await screen.findByText('This photo is not on this device');

  await act(() =>
    services.photos.addOriginal(workspace, photoIds[0], downloadPath),
  );

  expect(await screen.findByTestId('markup-viewport')).toBeVisible();
});
