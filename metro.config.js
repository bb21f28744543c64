const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The Python environment holds thousands of files that Metro would index and watch.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.venv[\\/]/];

module.exports = config;
