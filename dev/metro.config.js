const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { addPdfEndpoint } = require('./fakes/node/addPdfEndpoint');

// On Node 20, Expo CLI's TypeScript detection fails and Promise.withResolvers is missing.
process.env.EXPO_NO_TYPESCRIPT_SETUP = '1';
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    resolvers.resolve = resolve;
    resolvers.reject = reject;
  });
  return resolvers;
};

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPdfEndpoint;

module.exports = config;
