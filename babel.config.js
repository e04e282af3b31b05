const { join } = require('node:path');
const { ENV_FILE_PATH } = require('./scripts/envFilePath');

const BUILD_CONFIG_PATH = join(__dirname, 'src/adapters/buildConfig.ts');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { cwd: __dirname, alias: { '^(src|dev|test|bench)/(.+)': './\\1/\\2' } },
    ],
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Only index.js imports this file, so only a release needs the values.
      test: filename => filename === BUILD_CONFIG_PATH,
      plugins: [
        [
          'module:react-native-dotenv',
          {
            path: ENV_FILE_PATH,
            allowUndefined: false,
            safe: true,
            quiet: true,
          },
        ],
      ],
    },
  ],
};
