// Screens under the ios and android presets, against the real server on an in-memory database.
const path = require('node:path');

// Keeps Expo from replacing Node's fetch, which the testkit's client needs, with a native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [ignored.replace('(?!(', '(?!(@shopify/flash-list|'), ...alsoIgnored],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@testing/(.*)$': '<rootDir>/testing/$1',
      // Node's build, because the presets have no working XMLHttpRequest.
      '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    },
    // renderRouter turns fake timers on, but the server is on the real clock.
    fakeTimers: {
      doNotFake: [
        ...[
          'Date',
          'performance',
          'nextTick',
          'queueMicrotask',
          'requestAnimationFrame',
          'cancelAnimationFrame',
        ],
        ...['setImmediate', 'clearImmediate', 'setInterval', 'clearInterval', 'setTimeout', 'clearTimeout'],
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/start-server.js',
  globalTeardown: '<rootDir>/testing/stop-server.js',
  testTimeout: 120_000,
};
