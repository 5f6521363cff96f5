module.exports = { ...require('../scripts/jestPreset'), displayName: 'core' };
