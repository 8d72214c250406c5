// The library serves iCloud alone here. Android relies on its own backup.
module.exports = { dependencies: { 'react-native-cloud-storage': { platforms: { android: null } } } };
