package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.testing.FakeEditor
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals

private const val SEED_COUNT = 150
private const val STEP_COUNT = 60

private val COMMON_INPUTS = listOf("{space}", "{backspace}", "{backspace}", "{enter}", ".", "1", "😀")
private val LATIN_INPUTS = "aaikhtmr^".map(Char::toString)
private val ASSAMESE_INPUTS = "অকতমৰাি্".map(Char::toString)

/** Covers the events that the TypeScript session lacks, and that [TypingParityTest] therefore cannot replay. */
class SessionStressTest {
    private fun applyRandomEvent(harness: TypingHarness, random: Random) {
        val letterInputs = if (harness.session.layout == LayoutId.PHONETIC) LATIN_INPUTS else ASSAMESE_INPUTS
        when (random.nextInt(30)) {
            0 -> harness.editor.clearText()
            1 -> harness.startInput(isRestart = true)
            2 -> harness.editor.moveCursor(0, harness.editor.text.length)
            3, 4 -> harness.session.moveCursor(random.nextInt(-3, 4))
            else -> harness.typeInput((letterInputs + COMMON_INPUTS).random(random))
        }
    }

    private fun recordTexts(editor: FakeEditor, seed: Int): List<String> {
        val random = Random(seed)
        val harness = TypingHarness(editor, LayoutId.entries.random(random), suggester = null)
        return List(STEP_COUNT) {
            applyRandomEvent(harness, random)
            editor.textWithCursor
        }
    }

    @Test
    fun `restarts, cleared fields, selections and cursor steps give the same text in every kind of editor`() {
        repeat(SEED_COUNT) { seed ->
            val expectedTexts = recordTexts(FakeEditor(), seed)
            for ((editorName, behavior) in EQUIVALENT_EDITORS) {
                assertEquals(expectedTexts, recordTexts(FakeEditor("", behavior), seed), "seed $seed, $editorName")
            }
        }
    }
}
