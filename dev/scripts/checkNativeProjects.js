/** Generates the iOS and Android projects, without any SDK, and checks what a store would see. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../stack');

const APPLICATION_ID = 'example.broker.tickwire';
const GOOGLE_CLIENT_ID = '1-ios.apps.googleusercontent.com';
const GOOGLE_SCHEME = 'com.googleusercontent.apps.1-ios';
const ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function generateProjects(directory) {
  for (const name of ['package.json', 'app.config.js', 'assets', 'src']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, APPLICATION_ID, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: GOOGLE_CLIENT_ID },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkAndroid(readFile) {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  const permissionPattern = /<uses-permission android:name="android\.permission\.(\w+)"\/>/g;
  assert.deepEqual(listMatches(manifest, permissionPattern), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:scheme="tickwire"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.ok(readFile('android/app/build.gradle').includes(`applicationId '${APPLICATION_ID}'`));
}

function checkIos(readFile) {
  const plist = readFile('ios/Tickwire/Info.plist');
  const schemeLists = listMatches(plist, /CFBundleURLSchemes<\/key>(.*?)<\/array>/gs).join('');
  const schemes = listMatches(schemeLists, /<string>(.*?)<\/string>/g);
  assert.deepEqual(schemes, [GOOGLE_SCHEME, APPLICATION_ID, 'tickwire']);
  assert.deepEqual(listMatches(plist, /<key>NS(\w+)UsageDescription<\/key>/g), [
    'Camera',
    'LocalNetwork',
  ]);
  const project = readFile('ios/Tickwire.xcodeproj/project.pbxproj');
  // expo-dev-client adds the second prompt, and this build phase that removes it from a release.
  assert.match(project, /Strip Local Network Keys for Release/);
  assert.ok(project.includes(APPLICATION_ID));
}

const directory = mkdtempSync(path.join(tmpdir(), 'tickwire-prebuild-'));
try {
  generateProjects(directory);
  const readFile = (name) => readFileSync(path.join(directory, name), 'utf8');
  checkAndroid(readFile);
  checkIos(readFile);
  console.log('The native projects have the expected permissions, link schemes and identifiers.');
} finally {
  rmSync(directory, { recursive: true });
}
