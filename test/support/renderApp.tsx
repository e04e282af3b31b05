import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { EXAMPLE_LEGAL_LINKS } from 'dev/legalLinks';
import { App } from 'src/App';
import type { Adapters } from 'src/types/adapters';
import { FAKE_VIEWS } from 'test/fakes/fakeViews';
import { createFakeServiceAdapters } from './fakeServiceAdapters';
import { createTestDevice, type TestDevice } from './testDevice';

configure({ asyncUtilTimeout: 20_000 });

// The services update the UI when real file work ends, which can be between two
// steps of a test, so React must not expect every update to be inside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** Launches the app on the data that `device` has stored. Returns its adapters. */
export async function renderApp(
  device: TestDevice = createTestDevice(),
  overrides: Partial<Adapters> = {},
) {
  const adapters = {
    ...createFakeServiceAdapters(device),
    views: FAKE_VIEWS,
    legalLinks: EXAMPLE_LEGAL_LINKS,
    ...overrides,
  };
  render(<App adapters={adapters} />);
  await screen.findAllByRole('heading');
  return adapters;
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function pressElement(
  element: Parameters<typeof fireEvent.press>[0],
) {
  await act(async () => fireEvent.press(element));
}

export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openProject(
  groupName = 'Block A',
  projectName = 'Level 2',
) {
  await pressButton(new RegExp(`^${groupName},`));
  await pressButton(new RegExp(`^${projectName},`));
}
