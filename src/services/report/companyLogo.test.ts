import fs from 'node:fs/promises';
import { writeSampleImage } from 'dev/sampleData/sampleImages';
import { createReportContext } from 'test/support/reportSupport';

async function createContextWithLogo() {
  const context = createReportContext();
  const sourcePath = `${context.rootDirectory}/logo.jpg`;
  await context.reports.importLogo(await writeSampleImage('tile', sourcePath));
  context.addIssue();
  const logoDirectory = `${context.adapters.files.documentDirectory}/settings`;
  const getLogoUri = () => context.stores.settings.getState().logoUri;
  return { ...context, sourcePath, logoDirectory, getLogoUri };
}

it('puts the logo on the cover as a PNG', async () => {
  const { buildHtml } = await createContextWithLogo();

  expect(await buildHtml()).toContain('src="data:image/png;base64,iVBOR');
});

it('leaves the logo out when the option is off', async () => {
  const { stores, buildHtml } = await createContextWithLogo();

  stores.settings.update({ includeLogo: false });

  expect(await buildHtml()).not.toContain('<img');
});

it('leaves the logo out when its file is missing', async () => {
  const { logoDirectory, buildHtml } = await createContextWithLogo();

  await fs.rm(logoDirectory, { recursive: true });

  expect(await buildHtml()).not.toContain('<img');
});

it('keeps only the file of the current logo', async () => {
  const { reports, sourcePath, logoDirectory, getLogoUri } =
    await createContextWithLogo();

  await reports.importLogo(sourcePath);

  const names = await fs.readdir(logoDirectory);
  expect(names.map(name => `settings/${name}`)).toEqual([getLogoUri()]);
});

it('keeps the current logo when the new image is damaged', async () => {
  const { reports, sourcePath, getLogoUri } = await createContextWithLogo();
  const expectedUri = getLogoUri();
  await fs.writeFile(sourcePath, 'not an image');

  await Promise.allSettled([reports.importLogo(sourcePath)]);

  expect(getLogoUri()).toBe(expectedUri);
});

it("removes the picker's temporary file", async () => {
  const { adapters, controls, reports, sourcePath } =
    await createContextWithLogo();
  controls.setState({ queuedPicks: [{ paths: [sourcePath] }] });

  await reports.pickLogo();

  expect(await adapters.imagePicker.listTemporaryFiles()).toEqual([]);
});

it('removes the file with the logo', async () => {
  const { reports, logoDirectory } = await createContextWithLogo();

  await reports.removeLogo();

  expect(await fs.readdir(logoDirectory)).toEqual([]);
});
