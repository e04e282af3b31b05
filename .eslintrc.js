// A layer may import only the layers after it.
const LAYERS = [
  'routes',
  'screens',
  'components',
  'hooks',
  'services',
  'store',
  'domain',
  'types',
];

const NATIVE_PACKAGES = [
  'firebase',
  'firebase/*',
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-community/*',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-print',
  'react-native-quick-base64',
  'react-native-share',
  'react-native-view-shot',
];

const nativePackagePattern = {
  group: NATIVE_PACKAGES,
  message: 'Only src/adapters may import this package.',
};

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(name => `./src/${name}`),
}));

const importZones = [
  ...layerZones,
  {
    target: [...LAYERS.map(name => `./src/${name}`), './src/App.tsx'],
    from: './src/adapters',
  },
  {
    target: ['./src', './functions/src', './index.js'],
    from: ['./dev', './test', './bench'],
  },
  { target: './functions/src', from: './src', except: ['./domain', './types'] },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'functions/lib/', 'test-results/', '*.generated.*'],
  settings: {
    'import/resolver': { typescript: true },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**', 'functions/src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: importZones }],
        'import/no-cycle': ['error', { ignoreExternal: true }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/adapters/**', '*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [nativePackagePattern] },
        ],
      },
    },
    {
      files: ['src/{services,store,domain}/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ['react', 'react-native'],
            patterns: [nativePackagePattern],
          },
        ],
      },
    },
    {
      files: ['{dev,test,bench,scripts,functions}/**', '*.config.js'],
      env: { node: true, es2021: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
