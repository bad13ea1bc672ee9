const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Evaluates each module at its first use, so that launch does not wait for the code of sync, backup and the wallpaper.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
