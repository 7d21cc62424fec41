// Checks the native configuration, and the bundles that `npm run build:bundles` writes to dist/.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

function readJsonFile(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions(isRemoved) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

test('the Android manifest requests only biometrics and vibration', () => {
  assert.deepEqual(listPermissions(false), ['USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
});

test('the Android manifest removes the network and storage permissions that libraries add', () => {
  assert.deepEqual(listPermissions(true), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android neither backs up nor transfers the journal', () => {
  const attributes = manifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test('iOS has a Face ID description', () => {
  assert.match(ios.infoPlist.NSFaceIDUsageDescription, /unlock your journal/);
});

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJsonFile('dist/metadata.json').fileMetadata[platform];

  test(`the ${platform} bundle has the app and no development code`, () => {
    const { sources } = readJsonFile(`dist/${bundle}.map`);
    assert.ok(sources.includes('/src/App.tsx'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle has four text fonts and one icon font`, () => {
    assert.equal(assets.filter((asset) => asset.ext === 'ttf').length, 5);
  });
}
