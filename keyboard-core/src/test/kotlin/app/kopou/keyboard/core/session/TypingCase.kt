package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.editor.InputTypes
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.FakeEditorBehavior
import app.kopou.keyboard.core.testing.MULTILINE_TEXT
import app.kopou.keyboard.core.testing.SelectionCallbacks
import app.kopou.keyboard.core.text.detectScript
import app.kopou.keyboard.core.text.normalizeText
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonPrimitive
import kotlinx.serialization.json.decodeFromJsonElement
import java.text.Normalizer
import kotlin.test.assertEquals
import kotlin.test.assertTrue

/** Editors in which every case must give the same result. */
val EQUIVALENT_EDITORS: Map<String, FakeEditorBehavior> = buildMap {
    for (callbacks in SelectionCallbacks.entries) {
        put("$callbacks callbacks", FakeEditorBehavior(callbacks))
        put("$callbacks callbacks, widened deletions", FakeEditorBehavior(callbacks, widensDeletions = true))
    }
    put("deferred batch edits", FakeEditorBehavior(defersBatchEdits = true))
    put("dropped span", FakeEditorBehavior(dropsComposingSpan = true))
    put("dropped span, widened deletions", FakeEditorBehavior(dropsComposingSpan = true, widensDeletions = true))
}

private val CAPITALIZATION_FLAGS = mapOf(
    "none" to 0,
    "characters" to InputTypes.FLAG_CAP_CHARACTERS,
    "words" to InputTypes.FLAG_CAP_WORDS,
    "sentences" to InputTypes.FLAG_CAP_SENTENCES,
)

private val fixtureJson = Json {
    ignoreUnknownKeys = true
    coerceInputValues = true
}

fun parseTypingCases(json: String): List<TypingCase> = fixtureJson.decodeFromString(json.removePrefix("\uFEFF"))

/** A case in the format that docs/typing.md describes. */
@Serializable
class TypingCase(
    val name: String,
    val input: String,
    val layout: LayoutId = LayoutId.PHONETIC,
    val initialText: String = "",
    val capitalization: String = "none",
    val settings: Settings = Settings(),
    val userWords: List<JsonElement> = emptyList(),
    val hiddenWords: List<String> = emptyList(),
    val expectedText: String? = null,
    val expectedComposingText: String? = null,
    val expectedSuggestions: List<String>? = null,
    val expectedFirstSuggestion: String? = null,
    val expectedInStrip: List<String>? = null,
    val expectedNotInStrip: List<String>? = null,
    val expectedShift: String? = null,
    val expectedChosenUserWords: List<String>? = null,
    val expectedHoldActions: Map<String, List<String>>? = null,
) {
    fun assertResults(editorName: String) {
        val behavior = EQUIVALENT_EDITORS.getValue(editorName)
        val harness = TypingHarness(
            editor = FakeEditor(initialText, behavior),
            layout = layout,
            inputType = MULTILINE_TEXT or CAPITALIZATION_FLAGS.getValue(capitalization),
            settings = settings,
            suggester = createSuggester(userWords.mapIndexed(::parseUserWord), hiddenWords),
        )
        harness.typeInput(input)

        val results = pairResults(harness, behavior).filter { (expected) -> expected != null }
        assertTrue(results.isNotEmpty(), "$name states no expectation")
        for ((expected, actual) in results) {
            assertEquals(normalizeResult(expected), normalizeResult(actual), "$name ($editorName)")
        }
    }

    private fun pairResults(harness: TypingHarness, behavior: FakeEditorBehavior): List<Pair<Any?, Any?>> {
        val editor = harness.editor
        return listOf(
            expectedText to if ('|' in expectedText.orEmpty()) editor.textWithCursor else editor.text,
            expectedComposingText?.let { if (behavior.dropsComposingSpan) "" else it } to editor.composingText,
            expectedSuggestions to harness.suggestionTexts,
            expectedFirstSuggestion to harness.suggestionTexts.firstOrNull(),
            expectedInStrip to expectedInStrip?.filter { normalizeText(it) in harness.suggestionTexts },
            expectedNotInStrip to expectedNotInStrip?.filter { normalizeText(it) !in harness.suggestionTexts },
            expectedShift to harness.session.shift.name.lowercase(),
            expectedChosenUserWords to harness.chosenUserWords,
            expectedHoldActions to expectedHoldActions?.mapValues { harness.describeHoldActions(it.key) },
        )
    }
}

@Serializable
private class PartialUserWord(
    val word: String,
    val id: Int? = null,
    val latin: String? = null,
    val script: Script = detectScript(word),
    val useCount: Int = 0,
    val createdAt: String = "2026-12-01T00:00:00.000Z",
    val lastUsedAt: String? = null,
)

private fun parseUserWord(index: Int, entry: JsonElement): UserWord {
    val fields: PartialUserWord =
        if (entry is JsonPrimitive) PartialUserWord(entry.content) else fixtureJson.decodeFromJsonElement(entry)
    return fields.run {
        UserWord(id ?: (index + 1), normalizeText(word), latin, script, useCount, createdAt, lastUsedAt)
    }
}

/** Text editors save য়, ড় and ঢ় in either encoding, so results are compared in NFC. */
private fun normalizeResult(result: Any?): String = Normalizer.normalize(result.toString(), Normalizer.Form.NFC)
