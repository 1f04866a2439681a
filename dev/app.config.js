/* global __dirname */
const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.resolve(__dirname, '..')).exp;

module.exports = { name, slug, scheme, version, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
