// `npm run dev` serves the development build, whose identifier and scheme depend on this.
process.env.APP_VARIANT = 'development';

const config = require('../app.config');

module.exports = { ...config, platforms: [...config.platforms, 'web'], web: { bundler: 'metro' } };
