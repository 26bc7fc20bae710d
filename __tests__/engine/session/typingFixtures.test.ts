import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  CURSOR,
  TypingHarness,
  loadTypingAssets,
} from '../../../test/TypingHarness';

const fixturesDirectory =
  process.env.TYPING_FIXTURES_DIR ||
  path.join(__dirname, '../../fixtures/typing');
const fileNames = readdirSync(fixturesDirectory).filter(fileName =>
  fileName.endsWith('.json'),
);

/** Reads the actual value for each expectation that a case can state. */
const RESULT_READERS = {
  expectedText: (harness, expectedText) =>
    expectedText.includes(CURSOR)
      ? harness.getTextWithCursor()
      : harness.editor.getState().text,
  expectedComposingText: harness => harness.getComposingText(),
  expectedSuggestions: harness => harness.getSuggestionTexts(),
  expectedFirstSuggestion: harness => harness.getSuggestionTexts()[0] ?? null,
  expectedInStrip: (harness, words) =>
    words.filter(word => harness.isSuggested(word)),
  expectedNotInStrip: (harness, words) =>
    words.filter(word => !harness.isSuggested(word)),
  expectedShift: harness => harness.session.shift,
  expectedChosenUserWords: harness => harness.chosenUserWords,
  expectedHoldActions: (harness, actionsBySuggestion) =>
    Object.fromEntries(
      Object.keys(actionsBySuggestion).map(text => [
        text,
        harness.describeHoldActions(text),
      ]),
    ),
};

function readCases(fileName) {
  const bytes = readFileSync(path.join(fixturesDirectory, fileName));
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Text editors save য়, ড় and ঢ় in either encoding, so results are compared in NFC. */
function normalizeStrings(value) {
  return JSON.parse(JSON.stringify(value).normalize('NFC'));
}

let assets;

beforeAll(async () => {
  assets = await loadTypingAssets();
});

describe.each(fileNames)('%s', fileName => {
  test.each(readCases(fileName))('$name', typingCase => {
    const harness = new TypingHarness(typingCase, assets);
    harness.typeInput(typingCase.input);

    expect.hasAssertions();
    for (const [field, readResult] of Object.entries(RESULT_READERS)) {
      const expected = typingCase[field] ?? null;
      if (expected !== null) {
        const actual = readResult(harness, expected);
        expect(normalizeStrings({ [field]: actual })).toEqual(
          normalizeStrings({ [field]: expected }),
        );
      }
    }
  });
});
