// The dev Expo root evaluates modules in the same order as the app's own.
const appConfig = require('@loafbook/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
