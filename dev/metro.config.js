const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The entry imports the phone's adapters too, and expo-sqlite's web build imports a wasm file.
config.resolver.assetExts.push('wasm');

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
