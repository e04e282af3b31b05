const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');

module.exports = function createTestRootDirectory() {
  const directory = mkdtempSync(`${tmpdir()}/snagging-audit-`);
  process.env.TEST_ROOT_DIRECTORY = directory;
  process.on('exit', () =>
    rmSync(directory, { recursive: true, maxRetries: 3 }),
  );
};
