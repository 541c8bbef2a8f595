export default {
  roots: ['core', 'server', 'scripts'],
  testMatch: ['**/__tests__/**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
  collectCoverageFrom: [
    '{core,server}/src/**/*.js',
    // These run in the model's own process, where tests reach them but Jest cannot count.
    '!server/src/services/landmarks/{model/**,modelProcess.js,classifier.js}',
  ],
  coverageReporters: ['text-summary'],
  coverageThreshold: { './core/src': { lines: 80 }, './server/src': { lines: 80 } },
};
