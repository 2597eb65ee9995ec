const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug IDs that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Cargo's build directory holds tens of thousands of files, which Metro would otherwise crawl and watch.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target(?:[\\/]|$)/].flat();

module.exports = config;
