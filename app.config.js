module.exports = {
  name: 'Flambeau',
  slug: 'flambeau',
  scheme: 'flambeau',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};
