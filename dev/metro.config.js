const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Without this, Fast Refresh ignores the app's source, which is outside this project root.
config.watchFolders.push(path.resolve(__dirname, '../src'));
// drizzle's migration bundle imports .sql files.
config.resolver.sourceExts.push('sql');

module.exports = config;
