/** These packages ship only ES modules, so Babel has to transform them. */
const ESM_PACKAGES = ['marked', 'stemmer'];

const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'unit', roots: ['test/unit'] },
    { ...nodeProject, displayName: 'backend', roots: ['test/rules', 'test/functions', 'test/faults'] },
  ],
};
