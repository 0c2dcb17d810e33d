const { resolve } = require('node:path');
const { getConfig } = require('expo/config');

const { exp: productionConfig } = getConfig(resolve(__dirname, '../..'), { skipPlugins: true });
const { name, slug, scheme, orientation, userInterfaceStyle, experiments } = productionConfig;

// The native build settings are left out: their paths are relative to the repository root.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  extra: { ports: JSON.parse(process.env.TAGORA_PORTS ?? '{}') },
};
