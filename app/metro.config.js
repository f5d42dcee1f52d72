const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

// core-js saves a built-in before it replaces it. Evaluated lazily, its Function.prototype.toString calls itself.
const coreJsDirectory = path.dirname(require.resolve('core-js/package.json'));
const blockList = Object.fromEntries(
  readdirSync(coreJsDirectory, { recursive: true }).map((name) => [path.join(coreJsDirectory, name), true]),
);

const config = getDefaultConfig(__dirname);

// A module is evaluated on first use, which shortens the launch. Code that must run at launch belongs in index.ts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
