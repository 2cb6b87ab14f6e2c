/** Exports the production entry for iOS and Android, and checks each Hermes bundle. */
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const testLogins = require('../dev/test-logins.json');

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE = /^\/?dev\/|node_modules\/react-native-web\//;

/** Returns the path of each platform's bundle. */
function exportBundles(outputDirectory, options = '') {
  const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  execSync(`expo export ${platformOptions} --output-dir ${outputDirectory} ${options}`, {
    stdio: 'inherit',
    // These bundles are only inspected, so a reserved example address serves as the API's.
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.org', ...process.env },
  });
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return PLATFORMS.map((platform) =>
    path.join(outputDirectory, metadata.fileMetadata[platform].bundle),
  );
}

function findBundleViolations(bundlePath) {
  const bundle = readFileSync(bundlePath);
  console.log(`${bundlePath}: ${bundle.length} bytes`);
  const violations = testLogins
    .flatMap(({ email, password }) => [email, password])
    .filter((text) => bundle.includes(text))
    .map((text) => `${bundlePath}: includes the test login value ${text}`);
  if (bundle.length > MAX_BUNDLE_BYTES) {
    violations.push(`${bundlePath}: size exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}

function findSourceViolations(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `${bundlePath}: includes ${source}`);
}

// The size is measured without source maps: the bundle then holds its own debug information, as in
// a default Xcode build.
const violations = [
  ...exportBundles('dist/source-maps', '--source-maps').flatMap(findSourceViolations),
  ...exportBundles('dist/plain').flatMap(findBundleViolations),
];
violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
