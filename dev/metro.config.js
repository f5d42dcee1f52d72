const appConfig = require('@chockmark/app/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Browser tests and benchmarks evaluate modules as the app does.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
