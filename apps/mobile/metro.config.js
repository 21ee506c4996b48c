const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// As in React Native's own template: a module is evaluated when it is first
// used, not when it is imported, which spares start-up most of the libraries.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = config;
