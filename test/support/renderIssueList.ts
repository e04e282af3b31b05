import * as serviceFactory from 'src/services/createServices';
import type { Adapters } from 'src/types/adapters';
import { loadDraftContext, type DraftContext } from './draftContext';
import { openProject, renderApp } from './renderApp';

/** Launches the app and opens the issue list of the context's project. */
export async function renderIssueList(
  context: DraftContext,
  overrides?: Partial<Adapters>,
) {
  const createServices = jest.spyOn(serviceFactory, 'createServices');
  await renderApp(context, overrides);
  const services: serviceFactory.Services =
    createServices.mock.results[0].value;
  createServices.mockRestore();
  await openProject();
  return {
    ...context,
    /** Those of the running app, for changes that come from outside the UI. */
    services,
    /** Reads what the running app has stored. */
    readStorage: () => loadDraftContext(context),
  };
}
