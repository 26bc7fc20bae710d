/** Prints seeded random typing cases with the TypeScript results, for TypingParityTest to replay in Kotlin. */
import fc from 'fast-check';
import { LAYOUT_IDS } from '../../src/engine/types';
import { TypingHarness, loadTypingAssets } from '../TypingHarness';

const SEED = 2024;
const CASE_COUNT = 400;
const MAX_STEP_COUNT = 40;

const LATIN_KEYS = [..."aaaaeiioukkhgcjtdnnpbmmrrlsywqTNHB^~`<_'"];
const ASSAMESE_KEYS = [
  ..."অআইএককতনবমৰলসহযডাাাািীুেো্্ংঁৎ'\u09BC\u09DF\u200C\u200D",
  '{key:্য}',
  '{key:ক্ষ}',
  'সমুহ{space}',
];
const COMMON_KEYS = [
  ...'..,?"(123😀🏽🇮🇳',
  '{literal:.}',
  '{literal:4}',
  '{enter}',
  '{mode}',
  '{shift}',
  '{shiftLock}',
  '{commit}',
  '{focusChange}',
];

const stepArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 12, arbitrary: fc.constant('letter') },
    { weight: 8, arbitrary: fc.constantFrom('common', 'space', 'backspace') },
    { weight: 2, arbitrary: fc.constant('suggestion') },
    { weight: 1, arbitrary: fc.constant('cursor') },
  ),
  choiceIndex: fc.nat(),
});

const caseArbitrary = fc.record({
  layout: fc.constantFrom(...LAYOUT_IDS),
  initialText: fc.constantFrom('|', 'মই |', 'আ|ৰ', 'Ok. |', 'মই |ভাল| আছোঁ'),
  capitalization: fc.constantFrom('none', 'characters', 'words', 'sentences'),
  settings: fc.record({
    autoCorrectAs: fc.boolean(),
    digitScript: fc.constantFrom('as', 'en'),
  }),
  userWords: fc.subarray(['কপৌফুল', 'মইনা', 'Kopou']),
  steps: fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
});

/** Returns the inputs of one kind that are possible in the harness's current state. */
function listInputs(kind, harness) {
  const { session, editor } = harness;
  switch (kind) {
    case 'letter':
      return session.mode === 'en' || session.layout === 'phonetic'
        ? LATIN_KEYS
        : ASSAMESE_KEYS;
    case 'common':
      return COMMON_KEYS;
    case 'suggestion':
      return harness.getSuggestionTexts().map(text => `{suggestion:${text}}`);
    case 'cursor':
      return [...editor.getState().text.matchAll(/[\s\S]|$/gu)].map(
        ({ index }) => `{cursor:${index}}`,
      );
    default:
      return [`{${kind}}`];
  }
}

function recordCase({ steps, ...initialState }, assets) {
  const harness = new TypingHarness(initialState, assets);
  let input = '';
  for (const { kind, choiceIndex } of steps) {
    const inputs = listInputs(kind, harness);
    const stepInput = inputs[choiceIndex % inputs.length] ?? '';
    harness.typeInput(stepInput);
    input += stepInput;
  }
  return {
    ...initialState,
    name: JSON.stringify({ ...initialState, input }),
    input,
    expectedText: harness.getTextWithCursor(),
    expectedComposingText: harness.getComposingText(),
    expectedSuggestions: harness.getSuggestionTexts(),
    expectedShift: harness.session.shift,
    expectedChosenUserWords: harness.chosenUserWords,
  };
}

loadTypingAssets().then(assets => {
  const cases = fc
    .sample(caseArbitrary, { seed: SEED, numRuns: CASE_COUNT, unbiased: true })
    .map(randomCase => recordCase(randomCase, assets));
  process.stdout.write(JSON.stringify(cases));
});
