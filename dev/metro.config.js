const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// Without the repository root, Metro silently ignores edits in src/.
config.watchFolders = [path.dirname(module.path)];

module.exports = config;
