/** Generates the native projects in a temporary directory, and checks the permissions that they declare. */
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const EXPECTED_PERMISSIONS = {
  // Gradle merges in POST_NOTIFICATIONS and the network-state permissions from the libraries.
  android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'],
  // expo-dev-client adds the local network text, and removes it from release builds.
  ios: ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription'],
  iosEntitlements: [],
};

function findMatches(filePath, pattern) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(([, name]) => name).sort();
}

function readPermissions(projectDirectory) {
  return {
    android: findMatches(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
    ),
    ios: findMatches(
      path.join(projectDirectory, 'ios/Peron/Info.plist'),
      /<key>(\w+UsageDescription|UIBackgroundModes)<\/key>/g,
    ),
    iosEntitlements: findMatches(
      path.join(projectDirectory, 'ios/Peron/Peron.entitlements'),
      /<key>(.+)<\/key>/g,
    ),
  };
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'peron-prebuild-'));
try {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execSync('expo prebuild --no-install', { cwd: projectDirectory, stdio: 'inherit' });

  const permissions = readPermissions(projectDirectory);
  console.log(permissions);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);
} finally {
  rmSync(projectDirectory, { recursive: true });
}
