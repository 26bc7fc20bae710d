package app.kopou.keyboard.core.session

import app.kopou.keyboard.core.editor.EditorConnection
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.model.UserWord
import app.kopou.keyboard.core.suggestions.DictionarySuggester
import app.kopou.keyboard.core.suggestions.Suggester
import app.kopou.keyboard.core.suggestions.loadLanguageData
import app.kopou.keyboard.core.testing.FakeEditor
import app.kopou.keyboard.core.testing.MULTILINE_TEXT
import app.kopou.keyboard.core.testing.generatedAssetReader
import app.kopou.keyboard.core.text.normalizeText
import app.kopou.keyboard.core.transliteration.loadTransliterator
import kotlin.test.assertEquals
import kotlin.test.fail

/** A command with its optional argument, or else one code point. */
private val INPUT_TOKEN = Regex("""\{([A-Za-z]+)(?::([^}]+))?\}|[\s\S]""")

private val transliterator = loadTransliterator(generatedAssetReader)
private val languageData = loadLanguageData(generatedAssetReader)

fun createSuggester(userWords: List<UserWord> = emptyList(), hiddenWords: List<String> = emptyList()): Suggester =
    DictionarySuggester(languageData, userWords, hiddenWords)

/** A session that has started input in [editor] and takes keys in the notation of the typing fixtures. */
class TypingHarness(
    val editor: FakeEditor = FakeEditor(),
    layout: LayoutId = LayoutId.PHONETIC,
    private val inputType: Int = MULTILINE_TEXT,
    private val imeOptions: Int = 0,
    settings: Settings = Settings(),
    suggester: Suggester? = createSuggester(),
) {
    var connection: EditorConnection? = editor
    val chosenUserWords = mutableListOf<String>()
    val session = KeyboardSession(layout, transliterator, { connection }, settings, suggester, chosenUserWords::add)

    val suggestionTexts get() = session.suggestions.map { it.text }

    init {
        editor.onSelectionUpdate = session::updateSelection
        startInput()
    }

    fun startInput(isRestart: Boolean = false) =
        session.startInput(editor.createFieldInfo(inputType, imeOptions), isRestart)

    fun typeInput(input: String) {
        for (token in INPUT_TOKEN.findAll(input)) {
            val (command, argument) = token.destructured
            if (command.isEmpty()) session.pressKey(token.value) else runCommand(command, argument)
            // The keyboard draws the strip after every key, which fills the session's caches.
            session.suggestions
            assertEquals(0, editor.batchDepth, "batchDepth after ${token.value}")
        }
    }

    fun findSuggestion(text: String) = session.suggestions.find { it.text == normalizeText(text) }
        ?: fail("Suggestion \"$text\" is not in the strip $suggestionTexts")

    fun describeHoldActions(text: String) = session.getHoldActions(findSuggestion(text)).map {
        listOfNotNull(it.kind.name.lowercase(), it.word, it.latin).joinToString(" ")
    }

    private fun runCommand(command: String, argument: String) = when (command) {
        "space" -> session.pressSpace()
        "backspace" -> session.pressBackspace()
        "enter" -> session.pressEnter()
        "mode" -> session.toggleMode()
        "shift" -> session.pressShift()
        "shiftLock" -> session.lockShift()
        "key" -> session.pressKey(argument)
        "literal" -> session.typeLiteral(argument)
        "suggestion" -> session.chooseSuggestion(findSuggestion(argument))
        "cursor" -> moveCursor(argument.toInt())
        "commit" -> session.commitComposition()
        "focusChange" -> {
            session.finishInput()
            startInput()
        }
        else -> fail("Unknown input command \"$command\"")
    }

    /** The command always commits, although an editor reports no move to the current offset. */
    private fun moveCursor(offset: Int) {
        val isCurrentOffset = editor.selection.start == offset && editor.selection.end == offset
        if (isCurrentOffset) session.commitComposition() else editor.moveCursor(offset)
    }
}
