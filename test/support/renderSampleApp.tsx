import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { renderApp } from './renderApp';
import { createTestContext, type TestDeviceOptions } from './testDevice';

/** Launches the app on a device that holds the sample data. */
export async function renderSampleApp(options?: TestDeviceOptions) {
  const context = createTestContext(options);
  const project = await loadSampleData(context);
  await renderApp(context);
  return { ...context, project };
}
