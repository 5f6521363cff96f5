module.exports = {
  projects: ['core', 'backend', 'frontend', 'dev'].map(name => `<rootDir>/${name}`),
  testTimeout: 60_000,
};
