const path = require('node:path');
const { createMetroConfig } = require('../tools/metro/create-metro-config');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
