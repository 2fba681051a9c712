const buildRootConfig = require('../app.config');
const appJson = require('../app.json');

const expo = buildRootConfig({ config: appJson.expo });

// Only JavaScript is served from here. Native settings and plugins apply when the root is built.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
