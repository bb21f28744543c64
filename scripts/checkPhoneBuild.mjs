// Checks what a release would hold, with no platform SDK: the bundles and the native manifests.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
const IOS_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const IOS_ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.usernotifications.time-sensitive',
];
const DEVELOPMENT_MODULE_PATTERN =
  /^\/?(dev|tests|scripts)\/|node_modules\/(leaflet|react-dom|react-native-web)\//;
// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function runExpo(args, cwd) {
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readText(...segments) {
  return fs.readFileSync(path.join(...segments), 'utf8');
}

function findAll(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))].sort();
}

function checkBundles(outputDirectory) {
  runExpo([
    ...['export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
    ...['--output-dir', outputDirectory],
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));

  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readText(`${bundlePath}.map`));
    assert.ok(sources.includes('/src/App.js'), `the ${platform} source map lacks /src/App.js`);
    const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
    assert.deepEqual(developmentModules, [], `the ${platform} bundle holds development modules`);

    const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
    const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
    console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of ${format}`);
  }
}

function checkAndroidManifest(projectDirectory) {
  const manifest = readText(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  // Gradle merges the libraries' manifests into the app's.
  const libraryManifests = fs
    .globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml')
    .map((manifestPath) => readText(manifestPath));
  const declared = findAll(
    [manifest, ...libraryManifests].join(),
    /<uses-permission\s[^>]*?name="(?:android\.permission\.)?([^"]+)"/g,
  );
  const removed = findAll(manifest, /android\.permission\.(\w+)"[^>]*tools:node="remove"/g);

  assert.deepEqual(
    declared.filter((name) => !removed.includes(name)),
    ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /android:allowBackup="false"/);
}

function checkIosManifests(projectDirectory) {
  const readIosFile = (name) => readText(projectDirectory, 'ios/Cedo', name);
  const usageKeyPattern = /(NS\w+UsageDescription)/g;

  assert.deepEqual(findAll(readIosFile('Info.plist'), usageKeyPattern), IOS_USAGE_DESCRIPTIONS);
  assert.deepEqual(
    findAll(readIosFile('Supporting/it.lproj/InfoPlist.strings'), usageKeyPattern),
    IOS_USAGE_DESCRIPTIONS,
  );
  assert.deepEqual(findAll(readIosFile('Cedo.entitlements'), /<key>(.+?)</g), IOS_ENTITLEMENTS);
  assert.doesNotMatch(readIosFile('Info.plist'), /UIBackgroundModes/);
}

/** Prebuild rewrites package.json, so it runs in a copy. */
function checkManifests(projectDirectory) {
  for (const name of ['app.config.js', 'package.json', 'assets']) {
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
  checkAndroidManifest(projectDirectory);
  checkIosManifests(projectDirectory);
  console.log('The Android and iOS manifests hold only the intended permissions.');
}

const projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'cedo-prebuild-'));
try {
  checkManifests(projectDirectory);
} finally {
  fs.rmSync(projectDirectory, { recursive: true });
}
checkBundles('dist');
