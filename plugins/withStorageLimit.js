const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
// Android's default is 6 MB; 5,000 notes of 2,000 four-byte characters take 40.
const LIMIT_MB = 200;

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, gradle => {
    gradle.modResults = [
      ...gradle.modResults.filter(item => item.key !== KEY),
      { type: 'property', key: KEY, value: String(LIMIT_MB) },
    ];
    return gradle;
  });
};
