const path = require('node:path');

const createMetroConfig = require('../scripts/create-metro-config');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
