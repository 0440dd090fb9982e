const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The address is inlined into cached modules, so a build could otherwise keep an earlier build's.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;
// Evaluates each module at its first use, so that the launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
