/** Exports the production entry for iOS and Android, and checks what each Hermes bundle holds. */
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const testLogins = require('../dev/test-logins.json');

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE = /^\/?dev\/|node_modules\/react-native-web\//;

function findViolations(bundlePath) {
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const credentials = testLogins.flatMap(({ email, password }) => [email, password]);
  console.log(`${bundlePath}: ${bundle.length} bytes, ${sources.length} modules`);
  return [
    ...(bundle.length > MAX_BUNDLE_BYTES
      ? [`size exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`]
      : []),
    ...sources
      .filter((source) => FORBIDDEN_SOURCE.test(source))
      .map((source) => `includes ${source}`),
    ...credentials
      .filter((text) => bundle.includes(text))
      .map((text) => `includes the test login value ${text}`),
  ].map((violation) => `${bundlePath}: ${violation}`);
}

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
    // These bundles are only inspected, so a reserved example address serves as the API's.
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.org', ...process.env },
  },
);

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
);
const violations = ['ios', 'android'].flatMap((platform) =>
  findViolations(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)),
);
violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
