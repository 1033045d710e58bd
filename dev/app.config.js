const path = require('node:path');

const { getConfig } = require('expo/config');

// The native binary is built from the root config. The dev server needs only the app's identity.
module.exports = ({ projectRoot }) => {
  const { exp } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, version, scheme, userInterfaceStyle } = exp;
  return { name, slug, version, scheme, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
};
