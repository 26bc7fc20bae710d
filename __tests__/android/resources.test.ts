import path from 'node:path';
import { commonStrings } from '../../src/localization/strings/common';
import { navigationStrings } from '../../src/localization/strings/navigation';
import { PALETTES } from '../../src/styles/tokens';
import { listFiles, MAIN_DIRECTORY, readXml } from './projectFiles';

const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

function listDefinitions(filePath) {
  const { dir, name } = path.parse(filePath);
  const [directoryType] = path.basename(dir).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${name}`];
  }
  return Object.entries(readXml(filePath).resources).flatMap(([type, values]) =>
    values.map(value => `@${type}/${value.name}`),
  );
}

/** Leaves out AppCompat's resources, whose names start with `abc_`. */
function listReferences(node) {
  if (typeof node === 'string') {
    return /^@\w+\/(?!abc_)/.test(node) ? [node] : [];
  }
  return Object.values(node).flatMap(listReferences);
}

function readValues(filePath, type) {
  const values = readXml(`${RESOURCE_DIRECTORY}/${filePath}`).resources[type];
  return Object.fromEntries(values.map(value => [value.name, value['#text']]));
}

test('the XML files refer to exactly the resources that exist', () => {
  const resourceFiles = listFiles(RESOURCE_DIRECTORY);
  const references = [`${MAIN_DIRECTORY}/AndroidManifest.xml`, ...resourceFiles]
    .filter(filePath => filePath.endsWith('.xml'))
    .flatMap(filePath => listReferences(readXml(filePath)));
  expect(new Set(references)).toEqual(
    new Set(resourceFiles.flatMap(listDefinitions)),
  );
});

test.each([
  ['values', 'en'],
  ['values-as', 'as'],
])('%s names the keyboards as the app does', (directory, language) => {
  const { appName } = navigationStrings[language];
  const { layoutNames } = commonStrings[language];
  expect(readValues(`${directory}/strings.xml`, 'string')).toEqual({
    app_name: appName,
    keyboard_phonetic: `${appName} ${layoutNames.phonetic}`,
    keyboard_simple: `${appName} ${layoutNames.simple}`,
    keyboard_old: `${appName} ${layoutNames.old}`,
  });
});

test.each([
  ['values', 'light'],
  ['values-night', 'dark'],
])('%s launches on the %s page colour', (directory, scheme) => {
  const colors = readValues(`${directory}/colors.xml`, 'color');
  expect(colors.page).toBe(PALETTES[scheme].page);
});
