import { screen } from '@testing-library/react-native';
import { writeSampleImage } from 'dev/sampleData/sampleImages';
import { enterText, pressButton, renderApp } from 'test/support/renderApp';
import { createTestDevice } from 'test/support/testDevice';

async function openCompanyProfile(device = createTestDevice()) {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton(/^Company name and logo/);
}

it('shows the new company name in Settings', async () => {
  await openCompanyProfile();

  await enterText('Company name', ' Northgate Surveys ');
  await pressButton('Done');

  const name = 'Company name and logo, Northgate Surveys';
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it('refuses a name above the length limit', async () => {
  await openCompanyProfile();

  await enterText('Company name', 'N'.repeat(201));

  expect(screen.getByText('Use 200 characters or fewer.')).toBeVisible();
});

it('shows the logo that was picked', async () => {
  const device = createTestDevice();
  const path = await writeSampleImage('tile', `${device.rootDirectory}/a.jpg`);
  device.controls.setState({ queuedPicks: [{ paths: [path] }] });
  await openCompanyProfile(device);

  await pressButton(/^Choose a logo/);
  await screen.findByText('Change logo');

  expect(screen.getByLabelText('Company logo')).toBeVisible();
});

it('explains a denied photo library', async () => {
  await openCompanyProfile(createTestDevice({ deniedSources: ['library'] }));

  await pressButton(/^Choose a logo/);

  expect(await screen.findByText(/^Allow access to your photos/)).toBeVisible();
});
