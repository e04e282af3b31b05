import fs from 'node:fs/promises';
import { createTestDevice } from 'test/support/testDevice';
import { writeTestFile } from 'test/support/testFiles';
import { copyFileOnce, runWithStagingPath } from './staging';

it('keeps a staged file intact while another file is staged', async () => {
  const { adapters, rootDirectory } = createTestDevice();
  const photoPath = writeTestFile(`${rootDirectory}/photo.jpg`, 'photo');

  const stagedText = await runWithStagingPath(adapters.files, async path => {
    await fs.writeFile(path, 'snapshot');
    await copyFileOnce(adapters.files, photoPath, `${rootDirectory}/copy.jpg`);
    return fs.readFile(path, 'utf8');
  });

  expect(stagedText).toBe('snapshot');
});
