const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// drizzle's migration bundle imports .sql files.
config.resolver.sourceExts.push('sql');

module.exports = config;
