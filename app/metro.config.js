const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [repositoryRoot],
  // Debug builds request /dev/phone/index.bundle, which is outside app/.
  // Relative entry paths also resolve from here, so builds pass absolute ones.
  server: { unstable_serverRoot: repositoryRoot },
});
