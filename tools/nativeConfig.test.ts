import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const expo = command =>
  JSON.parse(
    execSync(`npx ${command} --json`, {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    }),
  );

let android;
beforeAll(() => {
  android = expo('expo config --type introspect')._internal.modResults.android;
});

/** Gradle merges every installed library's manifest into the app's. */
function libraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map(folder => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(file => [
      ...readFileSync(file, 'utf8').matchAll(
        /<uses-permission[^>]*name="([^"]+)"/g,
      ),
    ])
    .map(match => match[1]);
}

test('Android backup is off', () => {
  expect(
    android.manifest.manifest.application[0].$['android:allowBackup'],
  ).toBe('false');
});

test('Android is asked for nothing beyond network and vibration', () => {
  const declared = android.manifest.manifest['uses-permission'].map(
    ({ $ }) => $,
  );
  const asked = new Set([
    ...libraryPermissions(),
    ...declared.map(entry => entry['android:name']),
  ]);
  declared
    .filter(entry => entry['tools:node'] === 'remove')
    .forEach(entry => asked.delete(entry['android:name']));
  expect([...asked].sort()).toEqual(
    ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'].map(
      name => `android.permission.${name}`,
    ),
  );
});

test("Android's storage holds 5,000 full-length notes of four-byte characters", () => {
  const limit = android.gradleProperties.find(
    ({ key }) => key === 'AsyncStorage_db_size_in_MB',
  );
  expect(Number(limit.value) * 2 ** 20).toBeGreaterThan(5000 * 2000 * 4);
});
