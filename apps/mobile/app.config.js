/** Adds to app.json what only the machine that builds can know. */
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
};
