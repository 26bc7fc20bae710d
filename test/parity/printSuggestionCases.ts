/** Prints the TypeScript strips for seeded inputs, for SuggestionParityTest to replay in Kotlin. */
import { sampleSuggestionInputs } from '../suggestionInputs';
import { CURSOR, TypingHarness, loadTypingAssets } from '../TypingHarness';

loadTypingAssets().then(assets => {
  const cases = sampleSuggestionInputs(assets.transliterator).map(
    ({ latin, previousWord }, index) => {
      const typingCase = {
        name: `${previousWord} ${latin}`,
        layout: 'phonetic',
        initialText: `${previousWord} ${CURSOR}`,
        input: latin,
        settings: {
          autoCorrectAs: index % 2 === 0,
          defaultMode: index % 7 === 0 ? 'en' : 'as',
        },
        userWords: [{ word: 'কপৌফুল', latin: 'kopouful' }, 'মইনা', 'Pranjal'],
        hiddenWords: ['কৰা', 'the'],
      };
      const harness = new TypingHarness(typingCase, assets);
      harness.typeInput(latin);
      return {
        ...typingCase,
        expectedText: harness.getTextWithCursor(),
        expectedSuggestions: harness.getSuggestionTexts(),
      };
    },
  );
  process.stdout.write(JSON.stringify(cases));
});
