module.exports = require('./tools/metro/create-metro-config').createMetroConfig(__dirname);
