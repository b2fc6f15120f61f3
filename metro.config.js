const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// The default leaves one core idle, which doubles the build time on two cores.
config.maxWorkers = Math.max(2, config.maxWorkers);

// Inline requires defer each module's evaluation to its first use, which shortens cold start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
