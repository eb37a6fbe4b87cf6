const { getDefaultConfig } = require('expo/metro-config');

const { requireServerUrl } = require('./scripts/requireServerUrl');

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const config = getDefaultConfig(__dirname);

// The default is one worker on two cores, which doubles the time of a cold build.
config.maxWorkers = Math.max(config.maxWorkers, 2);

// The address is inlined into a module, which the cache would reuse for another address.
if (serverUrl) config.cacheVersion = `${config.cacheVersion} ${serverUrl}`;

config.transformer.getTransformOptions = async (_entryFiles, { dev, platform }) => {
  // This is the first point at which both the platform and the mode are known.
  if (!dev && platform !== 'web') requireServerUrl(serverUrl);
  // With inlineRequires, a module is evaluated on first use instead of at start-up.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = config;
