const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this workspace, where Metro would not notice edits.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, /[/\\]\.(venv|mypy_cache|cache)[/\\]/].flat();

module.exports = config;
