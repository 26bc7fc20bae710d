import { version } from '../../package.json';
import { readText, readXml } from './projectFiles';

const APP_BUILD_FILE = 'android/app/build.gradle';

const mavenProperties = readXml('keyboard-core/pom.xml').project.properties;

/** Throws when `pattern` does not match. */
function readSetting(filePath, pattern) {
  return readText(filePath).match(pattern)[1];
}

test("React Native's Gradle plugin brings the Kotlin version that Maven uses", () => {
  const kotlinVersion = readSetting(
    'node_modules/@react-native/gradle-plugin/gradle/libs.versions.toml',
    /^kotlin = "(.+)"/m,
  );
  expect(kotlinVersion).toBe(mavenProperties['kotlin.version']);
});

test('Gradle and Maven use the same serialization plugin', () => {
  expect(readSetting('android/build.gradle', /kotlinVersion = "(.+)"/)).toBe(
    mavenProperties['kotlin.version'],
  );
});

test('Gradle and Maven use the same serialization library', () => {
  expect(readSetting(APP_BUILD_FILE, /kotlinx-serialization-json:(.+)"/)).toBe(
    mavenProperties['serialization.version'],
  );
});

test('the keyboard and react-native-mmkv link the same MMKV artifact', () => {
  const pattern = /"([\w.]+:mmkv:.+)"/;
  expect(readSetting(APP_BUILD_FILE, pattern)).toBe(
    readSetting('node_modules/react-native-mmkv/android/build.gradle', pattern),
  );
});

test('the app version has the three numbers that make the version code', () => {
  expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});
