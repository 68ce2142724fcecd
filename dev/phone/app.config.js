// Metro needs only the app's identity. The native settings are built in from the root's config.
const { name, slug, scheme, platforms, userInterfaceStyle } = require('../../app.json').expo;

module.exports = { name, slug, scheme, platforms, userInterfaceStyle };
