module.exports = { name: 'Flambeau preview', slug: 'flambeau-preview', platforms: ['web'], web: { bundler: 'metro' } };
