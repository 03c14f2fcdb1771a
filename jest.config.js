/** Packages that ship ES modules or JSX, which Jest must compile. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@exodus',
  '@rapideditor',
  'opening_hours',
  'd3-random',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'pbf',
];

function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/.*\\.cache/'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(core|server)/'],
    transform: {
      '\\.m?js$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    // Its CommonJS build does not load under Jest.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    fakeTimers: { now: Date.parse('2027-06-16T10:00Z') },
    setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setup.js'],
  };
}

// Drivers and the whole app are tested as each phone. For the rest, one is enough.
module.exports = {
  // With an empty cache, the first test of the whole app also compiles it, which can take minutes.
  testTimeout: 600_000,
  // By default Jest leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    project('ios', ['<rootDir>/**/*.test.js']),
    project('android', ['<rootDir>/{drivers,tests/phone}/**/*.test.js']),
  ],
};
