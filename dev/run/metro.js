const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for an entry point in a folder below the root. */
module.exports = (folder) => {
  const config = getDefaultConfig(folder);
  config.watchFolders = [resolve(__dirname, '../..')];
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList.push(/[\\/]\.local[\\/](dev|test|bench|screenshots)[\\/]/);
  return config;
};
