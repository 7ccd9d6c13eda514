const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'dev/.data', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory, path.sep).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
});
