const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's build directory holds tens of thousands of files, which Metro would otherwise crawl and watch.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target(?:[\\/]|$)/].flat();

module.exports = config;
