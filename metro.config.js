const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

if (process.env.NODE_ENV === 'production') {
  const info = readFileSync(join(__dirname, 'pack/info.pack'), 'utf8');
  if (JSON.parse(info).isSample) {
    throw new Error(
      'A release cannot ship the sample pack. Run "npm run content" first.',
    );
  }
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pack');
// A module then loads when it is first used, not all at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
