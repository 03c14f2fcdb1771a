const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app lives one folder up. Without this, Metro ignores edits to it.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
