module.exports = { name: 'Prumo preview', slug: 'prumo-preview', platforms: ['web'] };
