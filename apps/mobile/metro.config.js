const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's own configuration, less Sentry's session replay, which the app never starts.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// These are written into the code as it is transformed, so a cached transform would keep their old values.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

// In a browser a module runs when it is first used, so the first screen does not wait for the others' code.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
