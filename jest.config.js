/** Packages that ship only ES modules or untranspiled source, in addition to those that jest-expo lists. */
const ESM_PACKAGES = ['arktype', 'arkregex', '@ark', '@exodus', '@shopify', 'lucide-react-native', 'nanoid'];

function createProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [ignoredPackages, ...ignoredFiles] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch,
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [ignoredPackages.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`), ...ignoredFiles],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setupJest.ts'],
  };
}

module.exports = {
  // The first test of a file transforms its imports when the Babel cache is empty.
  testTimeout: 600_000,
  // A worker with a larger heap can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '500MB',
  // Logic tests do not depend on the platform, so only one preset runs them.
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/*.test.tsx', '**/test/platform/**/*.test.ts']),
  ],
};
