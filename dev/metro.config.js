const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: require.resolve("@meantime/mobile/global.css"),
  configPath: require.resolve("./tailwind.config.ts"),
  disableTypeScriptGeneration: true,
});
