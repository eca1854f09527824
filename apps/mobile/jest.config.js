const SUPPORT_DIRECTORY = '<rootDir>/../../test/support/screens';

/** Packages that are published as ES modules or with JSX, by name prefix. */
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@jsamr',
  '@noble',
  '@react-native',
  '@scure',
  'age-encryption',
  'expo',
  'github-slugger',
  'lucide',
  'marked',
  'mediabunny',
  'modern-tar',
  'react-native',
  'standard-navigation',
  'stemmer',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup-jest.js`],
    moduleNameMapper: {
      '\\.css$': `${SUPPORT_DIRECTORY}/stylesheet-stub.js`,
      // Metro loads the source, in which Babel can find the gesture's worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')] };
