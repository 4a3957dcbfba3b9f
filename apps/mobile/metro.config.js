const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite on the web.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) => {
  // echarts breaks on tslib's ES module build, and the package's exports hide the chart's web half.
  if (name === 'tslib') return context.resolveRequest({ ...context, isESMImport: false }, name, platform);
  const resolved = context.resolveRequest(context, name, platform);
  if (platform !== 'web' || name !== '@wuba/react-native-echarts/svgChart') return resolved;
  return { ...resolved, filePath: resolved.filePath.replace(/\.js$/, '.web.js') };
};

module.exports = config;
