const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The address is inlined into cached modules, so a build could otherwise keep an earlier build's.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
