import { dependencies } from '../../package.json';
import { hasFile, listFiles, MAIN_DIRECTORY, readXml } from './projectFiles';

const PACKAGE_NAME = 'app.kopou.keyboard';
const MAIN_MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const { application } = readXml(MAIN_MANIFEST).manifest;
const { activity, service: services } = application;

function readPermissions(manifestPath) {
  return readXml(manifestPath).manifest['uses-permission'] ?? [];
}

function readXmlResource(reference) {
  return readXml(`${MAIN_DIRECTORY}/res/${reference.slice(1)}.xml`);
}

function listLibraryManifests() {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android`)
    .filter(hasFile)
    .flatMap(listFiles)
    .filter(filePath => /main.AndroidManifest\w*\.xml$/.test(filePath));
}

test.each([application, activity, ...services])(
  'the class $name has a source file',
  ({ name }) => {
    const classPath = `${PACKAGE_NAME}${name}`.replaceAll('.', '/');
    expect(hasFile(`${MAIN_DIRECTORY}/java/${classPath}.kt`)).toBe(true);
  },
);

test('the keyboards keep the names under which phones have enabled them', () => {
  expect(services.map(({ name }) => name)).toEqual([
    '.ime.PhoneticInputMethodService',
    '.ime.SimpleInputMethodService',
    '.ime.OldInputMethodService',
  ]);
});

describe.each(services)('$name', service => {
  test('is an input method that only the system can bind', () => {
    expect(service).toMatchObject({
      exported: 'true',
      permission: 'android.permission.BIND_INPUT_METHOD',
      'intent-filter': { action: { name: 'android.view.InputMethod' } },
      'meta-data': { name: 'android.view.im' },
    });
  });

  test('runs before the first unlock', () => {
    expect(service.directBootAware).toBe('true');
  });

  test('runs in the process that holds the store lock', () => {
    expect(service.process).toBeUndefined();
  });

  test('declares one Assamese subtype that can type passwords', () => {
    const method = readXmlResource(service['meta-data'].resource);
    expect(method['input-method']).toEqual({
      settingsActivity: `${PACKAGE_NAME}${activity.name}`,
      supportsSwitchingToNextInputMethod: 'true',
      subtype: {
        subtypeId: expect.stringMatching(/^[1-9]\d*$/),
        imeSubtypeMode: 'keyboard',
        imeSubtypeLocale: 'as_IN',
        languageTag: 'as-IN',
        isAsciiCapable: 'true',
        overridesImplicitlyEnabledSubtype: 'true',
      },
    });
  });
});

test('a release build removes every permission that a manifest requests', () => {
  const permissions = [
    MAIN_MANIFEST,
    'android/app/src/release/AndroidManifest.xml',
    'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
    ...listLibraryManifests(),
  ].flatMap(readPermissions);
  const removedNames = permissions
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);
  expect(
    permissions.filter(({ name }) => !removedNames.includes(name)),
  ).toEqual([]);
});

test('a debug build can reach Metro', () => {
  expect(readPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
    { name: 'android.permission.INTERNET' },
  ]);
});

test('the system does not back the app up', () => {
  expect(application.allowBackup).toBe('false');
});

test('a device transfer leaves out the directory of the store', () => {
  const rules = readXmlResource(application.dataExtractionRules);
  expect(
    rules['data-extraction-rules']['device-transfer'].exclude,
  ).toContainEqual({ domain: 'file', path: '.' });
});

test("react-native-share's FileProvider covers a backup in the cache directory", () => {
  const { paths } = readXml(
    'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
  );
  expect(paths['cache-path'].path).toBe('/');
});
