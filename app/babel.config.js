const preset = 'module:@react-native/babel-preset';

module.exports = {
  presets: [preset],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      exclude: './test',
      env: {
        // A module loads on first use, as in Metro's bundle, so Jest transforms no unused module.
        test: {
          presets: [[preset, { lazyImportExportTransform: () => true }]],
        },
      },
    },
  ],
};
