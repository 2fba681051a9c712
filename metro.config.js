const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
// Without this check, the build succeeds and the app fails on the phone.
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL="${apiUrl}" must be the server's https URL; set it in .env`);
}

module.exports = {
  ...getDefaultConfig(__dirname),
  // Babel inlines these values, and Metro's cache key does not otherwise include them.
  cacheVersion: JSON.stringify([apiUrl, process.env.EXPO_PUBLIC_SENTRY_DSN]),
};
