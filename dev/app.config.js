const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } =
  require('../app.config')();

// Native settings and their asset paths apply to builds, which are made from the repository root.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png' },
};
