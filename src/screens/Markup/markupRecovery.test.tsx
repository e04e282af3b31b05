import { screen } from '@testing-library/react-native';
import { createMark } from 'test/support/createMark';
import type { DraftContext } from 'test/support/draftContext';
import {
  CIRCLE,
  dragFinger,
  expectMarks,
  openPhoto,
  renderMarkup,
} from 'test/support/markupScreenActions';
import { makeGroupReadOnly } from 'test/support/memberships';
import { pressButton, selectOption } from 'test/support/renderApp';
import { renderIssueList } from 'test/support/renderIssueList';

const ARROW = createMark('arrow', [0.9, 0.9], [0.6, 0.7]);

async function drawUnsavedArrow({ isDiskFull = false } = {}) {
  const app = await renderMarkup();
  app.controls.setState({ isDiskFull });
  await selectOption('Arrow');
  await dragFinger([0.9, 0.9], [0.6, 0.7]);
  return app;
}

async function relaunchAtPhoto(context: DraftContext) {
  screen.unmount();
  await renderIssueList(context);
  await pressButton(/Loose hinge/);
  await openPhoto();
}

describe('unsaved marks, after the app was killed', () => {
  it('are recovered with a notice', async () => {
    await relaunchAtPhoto(await drawUnsavedArrow());

    expectMarks('red circle, red arrow');
    expect(screen.getByText(/marks have been recovered/)).toBeVisible();
  });

  it('can be saved', async () => {
    const app = await drawUnsavedArrow();

    await relaunchAtPhoto(app);

    expect(await app.saveMarkup()).toEqual([CIRCLE, ARROW]);
  });

  it('can be undone', async () => {
    await relaunchAtPhoto(await drawUnsavedArrow());

    await pressButton('Undo');

    expectMarks('red circle');
  });

  it('are hidden from a member who has become a viewer', async () => {
    const app = await drawUnsavedArrow();
    makeGroupReadOnly(app, app.groupId);

    await relaunchAtPhoto(app);

    expectMarks('red circle');
  });
});

it('does not recover marks that were discarded', async () => {
  const app = await drawUnsavedArrow();
  await pressButton('Close');
  await pressButton('Discard');

  await relaunchAtPhoto(app);

  expectMarks('red circle');
});

it('does not recover saved marks over a later change', async () => {
  const app = await drawUnsavedArrow();
  await app.saveMarkup();
  app.readStorage().actions.updatePhoto(app.photoIds[0], { markup: [] });

  await relaunchAtPhoto(app);

  expectMarks('no marks');
});

it('keeps drawing when the draft cannot be stored', async () => {
  await drawUnsavedArrow({ isDiskFull: true });

  expectMarks('red circle, red arrow');
});
