// Packages that ship JSX, Flow or only ES modules, which Babel must translate for Jest.
const UNTRANSLATED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '(geo)?kdbush',
  'tinyqueue',
  'exifreader',
  'p-(limit|retry|timeout)',
  'yocto-queue',
  'is-network-error',
  'pbf',
  'lineclip',
  'quick-lru',
  'd3-',
  '@noble',
  'react-error-boundary',
];

const runAs = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  moduleNameMapper: {
    '^#core/(.+)$': '<rootDir>/../core/src/$1/index.js',
  },
  transform: {
    '\\.(bin|m4a)$': '<rootDir>/__tests__/support/assetTransform.js',
    '\\.[cm]?[jt]sx?$': [
      'babel-jest',
      { configFile: `${__dirname}/babel.config.js`, caller: { name: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSLATED.join('|')})`],
});

module.exports = {
  projects: [runAs('ios'), runAs('android')],
  testTimeout: 60_000,
  // The browser flows cover what runs only in a browser.
  collectCoverageFrom: ['src/**/*.js', '!**/*.web.js', '!**/{web,webview,canvas}/**'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { lines: 80 } },
};
