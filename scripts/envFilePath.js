const { resolve } = require('node:path');

/** The file from which src/adapters/buildConfig.ts takes its values. */
exports.ENV_FILE_PATH = resolve(
  __dirname,
  '..',
  process.env.ENV_FILE ?? '.env',
);
