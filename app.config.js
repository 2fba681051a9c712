// Adds an organisation's own values to app.json. Expo reads them from the environment or .env.
module.exports = ({ config }) => {
  const appId = process.env.APP_ID;
  const buildNumber = process.env.APP_BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`APP_BUILD_NUMBER=${buildNumber} must be a positive integer`);
  }

  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: appId || config.ios.bundleIdentifier, buildNumber },
    android: {
      ...config.android,
      package: appId || config.android.package,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
  };
};
