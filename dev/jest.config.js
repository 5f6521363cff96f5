module.exports = { ...require('../scripts/jestPreset'), displayName: 'dev' };
