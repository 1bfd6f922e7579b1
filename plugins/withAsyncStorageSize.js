const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total on Android, whose default of 6 MB is too small for the offline copy. */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMegabytes) },
    ],
  }));
};
