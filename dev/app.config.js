const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Native settings and config plugins are omitted, because native builds start from the root project.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  web: { favicon: '../assets/splash-icon.png' },
  platforms: ['ios', 'android', 'web'],
};
