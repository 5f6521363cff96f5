module.exports = { ...require('../scripts/jestPreset'), displayName: 'frontend' };
