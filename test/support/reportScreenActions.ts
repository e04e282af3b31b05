import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addAssignee } from 'dev/sampleData/builders';
import { openProject, pressButton, renderApp } from './renderApp';
import { createReportContext, readFakePdfText } from './reportSupport';
import type { TestDevice, TestDeviceOptions } from './testDevice';

/** Two issues for Acme Roofing, a complete one for Oak Joinery, one for nobody. */
export function createReportSite(options?: TestDeviceOptions) {
  const context = createReportContext({ platform: 'android', ...options });
  const { groupId } = context.project;
  const email = 'roofing@example.com';
  const roofer = addAssignee(context, groupId, { email });
  const joiner = addAssignee(context, groupId, { name: 'Oak Joinery' });
  context.addIssue({ title: 'Roof leaks', assigneeId: roofer.id });
  context.addIssue({ title: 'Gutter is full', assigneeId: roofer.id });
  context.addIssue({ assigneeId: joiner.id, status: 'complete' });
  context.addIssue({ title: 'Skirting is loose' });
  return context;
}

export async function openReportBuilder(device: TestDevice) {
  await renderApp(device);
  await openProject();
  await pressButton('Report');
}

export async function openFromListMenu(device: TestDevice, itemName: string) {
  await renderApp(device);
  await openProject();
  await pressButton('List options');
  await pressButton(itemName);
}

export function waitForViewer() {
  return screen.findByTestId('pdf-viewer');
}

export async function failViewer() {
  const viewer = await waitForViewer();
  await act(async () => fireEvent(viewer, 'error', new Error('unreadable')));
}

/** Waits for the share sheet, and returns its request with the file's text. */
export async function waitForShare({ controls }: TestDevice) {
  await waitFor(() => {
    expect(controls.getState().shareRequests).toHaveLength(1);
    expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0);
  });
  const [request] = controls.getState().shareRequests;
  return { ...request, text: await readFakePdfText(request.paths[0]) };
}
