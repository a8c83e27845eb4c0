const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

/** The dev entry runs in Expo Go, in a development build of the root project, or in a browser. */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
