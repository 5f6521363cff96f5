module.exports = { ...require('../scripts/jestPreset'), displayName: 'backend' };
