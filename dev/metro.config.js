const { createReadStream } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = appConfig.resolver.blockList;

// MapLibre loads its worker from a URL, so the file cannot be part of the bundle.
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) => {
  if (request.url !== '/maplibre-gl-worker.mjs') return metroMiddleware(request, response, next);
  response.setHeader('Content-Type', 'text/javascript');
  createReadStream(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')).pipe(response);
};

module.exports = config;
