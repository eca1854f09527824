const path = require('node:path');

const appConfigPath = require.resolve('@saidso/mobile/app.json');

/** The app's configuration names its assets and plugins relative to its own directory. */
function resolveAppPath(_key, value) {
  const isRelativePath = typeof value === 'string' && value.startsWith('./');
  return isRelativePath ? path.join(path.dirname(appConfigPath), value) : value;
}

const { expo } = JSON.parse(JSON.stringify(require(appConfigPath)), resolveAppPath);

module.exports = { ...expo, platforms: [...expo.platforms, 'web'], web: { output: 'single' } };
