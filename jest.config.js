/** These packages ship only ES modules, so Babel has to transform them. */
const ESM_PACKAGES = ['marked', 'stemmer'];

const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

/** The packages that resolve to ES modules, Flow or JSX under the `react-native` export condition. */
const NATIVE_ESM_PACKAGES = [
  ...ESM_PACKAGES,
  '@?react-native[^/]*',
  '@?expo[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
  '@reduxjs',
  'color[^/]*',
  'immer',
  'react-redux',
  'yaml',
];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['test/native'],
    transformIgnorePatterns: [`node_modules/(?!(${NATIVE_ESM_PACKAGES.join('|')})/)`],
    // Metro takes Gesture Handler's source. Babel cannot find the worklets in its CommonJS build.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
    },
    setupFiles: ['./test/native/support/removeIntlParts.ts', './test/native/support/mockModules.ts'],
    setupFilesAfterEnv: ['./test/native/support/setUpTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'unit', roots: ['test/unit'] },
    createNativeProject('ios'),
    createNativeProject('android'),
    { ...nodeProject, displayName: 'backend', roots: ['test/rules', 'test/functions', 'test/faults'] },
    { ...nodeProject, displayName: 'release', roots: ['test/release'] },
  ],
};
