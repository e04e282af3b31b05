import { act, render, screen } from '@testing-library/react-native';
import { addProject } from 'dev/sampleData/builders';
import { writeSampleImage } from 'dev/sampleData/sampleImages';
import { openProject, pressButton, renderApp } from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';
import { App } from './App';

it('keeps a photo that is being imported when the root remounts', async () => {
  const context = createTestContext({ isProcessingPaused: true });
  const path = await writeSampleImage(
    'crack',
    `${context.rootDirectory}/camera.jpg`,
  );
  jest
    .spyOn(context.adapters.imagePicker, 'openCamera')
    .mockResolvedValue({ status: 'picked', paths: [path], unreadableCount: 0 });
  addProject(context);
  const adapters = await renderApp(context);
  await openProject();
  await pressButton('Snap issue');
  await screen.findByLabelText('Adding photo');

  screen.unmount();
  render(<App adapters={adapters} />);
  await screen.findByRole('heading', { name: 'Groups' });
  await act(async () =>
    context.controls.setState({ isProcessingPaused: false }),
  );

  expect(await screen.findByText(/1 photo/)).toBeVisible();
});
