const { createMetroConfig } = require('./metro.shared');

const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);

module.exports = {
  ...createMetroConfig(__dirname),
  // Expo inlines these variables, but leaves them out of the key of Metro's transform cache.
  cacheVersion: JSON.stringify(publicVariables.sort()),
};
