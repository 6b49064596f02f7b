const { version } = require('../package.json');

module.exports = {
  name: 'Shelfwren',
  slug: 'shelfwren',
  scheme: 'shelfwren',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
