import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  openProject,
  pressButton,
  pressElement,
  selectOption,
} from 'test/support/renderApp';
import { renderSampleApp } from 'test/support/renderSampleApp';
import * as dueBadge from './dueBadge';

function listRowNumbers() {
  return screen
    .queryAllByRole('button', { name: /^#\d/ })
    .map(row => Number(row.props.accessibilityLabel.match(/\d+/)))
    .sort();
}

async function completeRow(name: RegExp) {
  await act(async () =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Complete' },
    }),
  );
}

async function selectRows(...names: RegExp[]) {
  await pressButton('List options');
  await pressButton('Select issues');
  for (const name of names) {
    await pressElement(await screen.findByRole('checkbox', { name }));
  }
}

beforeEach(async () => {
  await renderSampleApp();
  await openProject();
});

it('combines the search with the filter', async () => {
  await selectOption(/^Not complete/);
  await pressButton('Search');

  await enterText('Search issues', 'BATHROOM');

  expect(listRowNumbers()).toEqual([1]);
});

it('counts only the search results on the chips', async () => {
  await pressButton('Search');

  await enterText('Search issues', 'bathroom');

  expect(screen.getByRole('radio', { name: 'All, 2' })).toBeVisible();
});

it('explains a filter that matches nothing', async () => {
  await selectOption(/^Overdue/);
  await pressButton('Search');

  await enterText('Search issues', 'basin');

  expect(screen.getByText('No issues match this filter')).toBeVisible();
});

it('completes an issue through its accessibility action', async () => {
  await completeRow(/^#2/);

  expect(screen.getByRole('button', { name: /^#2.*Complete/ })).toBeVisible();
});

it('returns an issue to its previous status on undo', async () => {
  await completeRow(/^#2/);

  await pressButton('Undo');

  expect(
    screen.getByRole('button', { name: /^#2.*In progress/ }),
  ).toBeVisible();
});

it('re-renders only the edited row', async () => {
  const getDueBadge = jest.spyOn(dueBadge, 'getDueBadge');

  await completeRow(/^#2/);

  const renderedNumbers = getDueBadge.mock.calls.map(([issue]) => issue.number);
  expect(renderedNumbers).toEqual([2]);
});

it('assigns the selected issues', async () => {
  await selectRows(/^#1/, /^#3/);

  await pressButton('Assign');
  await selectOption(/^Oak Joinery/);

  expect(
    screen.getAllByRole('button', { name: /^#[13].*Oak Joinery/ }),
  ).toHaveLength(2);
});

it('sets the due date of the selected issues', async () => {
  await selectRows(/^#1/, /^#3/);

  await pressButton('Due date');
  await pressButton(/^Today/);

  expect(
    screen.getAllByRole('button', { name: /^#[13].*Due today/ }),
  ).toHaveLength(2);
});

it('deletes the selected issues after confirmation', async () => {
  await selectRows(/^#1/, /^#3/);

  await pressButton('Delete');
  await pressButton('Delete 2 issues');

  expect(listRowNumbers()).toEqual([2, 4, 5, 6]);
});

it('excludes a selected issue from a bulk action while the filter hides it', async () => {
  await selectRows(/^#1/, /^#3/);
  await selectOption(/^Overdue/);

  await pressButton('Complete');

  expect(screen.getByRole('radio', { name: 'Complete, 2' })).toBeVisible();
});
