module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { cwd: __dirname, alias: { '^(src|dev|test|bench)/(.+)': './\\1/\\2' } },
    ],
    'react-native-worklets/plugin',
  ],
};
