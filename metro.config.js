// Bundles index.ts, the release entry point. Debug builds use dev/phone/metro.config.js.
const { getDefaultConfig } = require('expo/metro-config');

const { assertCatalogOrigin } = require('./scripts/catalogOrigin');

assertCatalogOrigin(process.env.EXPO_PUBLIC_CATALOG_ORIGIN);

const config = getDefaultConfig(__dirname);

// Babel inlines these settings, so a cached module must not outlive their values.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(settings.sort());

module.exports = config;
