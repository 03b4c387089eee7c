const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, without Sentry's web replay, web feedback and server modules.
// withSentryConfig is unsuitable: with Expo's serializer, it leaves a placeholder as the debug ID.
module.exports = getSentryExpoConfig(__dirname, { includeWebFeedback: false, includeWebReplay: false });
