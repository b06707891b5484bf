const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the ids that tie a bundle to its source map in Sentry.
module.exports = getSentryExpoConfig(__dirname);
