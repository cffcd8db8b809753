const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { createPreviewRoutes } = tsx.require('./server/preview-routes.ts', path.join(__dirname, 'index.js'));

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.maxWorkers = 2;
config.server.enhanceMiddleware = (metroMiddleware) => createPreviewRoutes(metroMiddleware);

module.exports = config;
