const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootConfig.projectRoot];
config.resolver.blockList = rootConfig.resolver.blockList;

module.exports = config;
