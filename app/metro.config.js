const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './style/global.css',
  configPath: './tailwind.config.ts',
  // The browser's value, so that a class measures the same on a phone and on the web.
  inlineRem: 16,
});
