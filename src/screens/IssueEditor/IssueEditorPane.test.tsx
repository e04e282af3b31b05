import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { addIssue } from 'dev/sampleData/builders';
import { createSavedIssueContext } from 'test/support/draftContext';
import {
  enterText,
  pressButton,
  pressElement,
  selectOption,
} from 'test/support/renderApp';
import { renderIssueList } from 'test/support/renderIssueList';

function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 820, scale: 2, fontScale: 1 } });
}

beforeEach(async () => {
  setWindowWidth(1180);
  const context = await createSavedIssueContext();
  addIssue(context, context.target.projectId);
  await renderIssueList(context);
  await pressButton(/Loose hinge/);
});

it('keeps unsaved changes while another issue is open', async () => {
  await enterText('Location', 'Loft');

  await pressButton(/Crack in plaster/);
  await pressButton(/Loose hinge/);

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Loft');
});

it('offers the unsaved changes when a rotation removes the pane', async () => {
  await enterText('Location', 'Loft');

  await act(async () => setWindowWidth(600));
  await pressButton('Continue');

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Loft');
});

it('steps on from an issue that a save took out of the filter', async () => {
  await selectOption(/^Not complete,/);
  await pressElement(
    within(screen.getByLabelText('Status')).getByText('Complete'),
  );
  await pressButton('Save');

  await pressButton('Next issue');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Crack in plaster');
});
