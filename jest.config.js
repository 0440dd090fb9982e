const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'phosphor-react-native',
  'p-limit',
  'yocto-queue',
];

const appSourcePattern = '^(?!.*(node_modules|__tests__)).+\\.tsx?$';

/** Tests of code without a platform branch. A second preset would repeat the same assertions. */
const platformIndependentTests = [
  'app/(network|persistedStore|session|storageUpgrade)',
  'auth/signInCode',
  'compose/(drafts|editing|postEdit|publishing)',
  'detail/textLinks',
  'feed/.*',
].map((pattern) => `/__tests__/${pattern}\\.test\\.tsx?$`);

module.exports = {
  // The first test of a file also pays for transforming React Native.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    // `name.test.tsx` runs under both presets, `name.test.android.tsx` under one.
    testMatch: [`<rootDir>/src/__tests__/**/*.test?(.${platform}).ts?(x)`],
    testPathIgnorePatterns: platform === 'android' ? platformIndependentTests : [],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.tsx'],
    // React and Testing Library schedule their own work through these.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
    // The preset's transform, with the flag that Metro passes for `experiments.reactCompiler`.
    transform: {
      [appSourcePattern]: [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
