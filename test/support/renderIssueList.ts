import { getServices } from 'src/services/createServices';
import type { Adapters } from 'src/types/adapters';
import { loadDraftContext, type DraftContext } from './draftContext';
import { openProject, renderApp } from './renderApp';

/** Launches the app and opens the issue list of the context's project. */
export async function renderIssueList(
  context: DraftContext,
  overrides?: Partial<Adapters>,
) {
  const services = getServices(await renderApp(context, overrides));
  await openProject();
  return {
    ...context,
    /** Those of the running app, for changes that come from outside the UI. */
    services,
    /** Reads what the running app has stored. */
    readStorage: () => loadDraftContext(context),
  };
}
