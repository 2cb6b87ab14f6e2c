/** Exports the dev entry to dev/dist for Playwright, unless the export is newer than its sources. */
const { execSync } = require('node:child_process');
const { statSync, utimesSync } = require('node:fs');

const OUTPUT_FILE = 'dev/dist/index.html';
const SOURCE_PATHS = 'src dev assets package-lock.json';

function getModifiedTimeMs(path) {
  return statSync(path, { throwIfNoEntry: false })?.mtimeMs;
}

function isExportCurrent() {
  const exportTimeMs = getModifiedTimeMs(OUTPUT_FILE) ?? 0;
  const command = `git ls-files -z --cached --others --exclude-standard ${SOURCE_PATHS}`;
  const sourceFiles = execSync(command, { encoding: 'utf8' }).split('\0').filter(Boolean);
  return sourceFiles.every((path) => (getModifiedTimeMs(path) ?? Infinity) < exportTimeMs);
}

if (!isExportCurrent()) {
  const startTime = new Date();
  execSync('expo export --platform web --no-minify', {
    cwd: 'dev',
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
  // A file that was edited during the export must count as newer than it.
  utimesSync(OUTPUT_FILE, startTime, startTime);
}
