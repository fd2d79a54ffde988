const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB holds fewer than 1,000 races. */
const STORAGE_LIMIT_MB = 64;

module.exports = config =>
  withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(item => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_LIMIT_MB) },
    ];
    return gradleConfig;
  });
