const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootConfig.projectRoot];
config.resolver.blockList = rootConfig.resolver.blockList;
// The preview map's vector tiles.
config.resolver.assetExts.push('mvt');

module.exports = config;
