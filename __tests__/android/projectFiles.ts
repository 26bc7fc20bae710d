import { XMLParser } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../scripts/assets/generatedAssets';

export const MAIN_DIRECTORY = 'android/app/src/main';

const REPEATED_TAGS = ['service', 'uses-permission', 'color', 'bool'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name, _path, _isLeaf, isAttribute) =>
    !isAttribute && REPEATED_TAGS.includes(name),
});

export function hasFile(filePath) {
  return existsSync(path.join(PROJECT_DIRECTORY, filePath));
}

export function readText(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Throws when the XML is malformed. */
export function readXml(filePath) {
  return parser.parse(readText(filePath), true);
}

export function listFiles(directory) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
  })
    .filter(entry => path.extname(entry) !== '')
    .map(entry => path.join(directory, entry));
}
