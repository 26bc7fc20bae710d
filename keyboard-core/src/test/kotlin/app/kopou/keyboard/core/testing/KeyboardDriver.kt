package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.controller.KeyboardController
import app.kopou.keyboard.core.controller.KeyboardResources
import app.kopou.keyboard.core.emoji.EmojiPanel
import app.kopou.keyboard.core.emoji.GlyphChecker
import app.kopou.keyboard.core.layout.DisplayConfiguration
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.store.HiddenWordRepository
import app.kopou.keyboard.core.store.KeyboardData
import app.kopou.keyboard.core.store.SETTINGS_KEY
import app.kopou.keyboard.core.store.SharedStore
import app.kopou.keyboard.core.store.UserWordRepository
import app.kopou.keyboard.core.suggestions.DictionarySuggester
import app.kopou.keyboard.core.suggestions.loadLanguageData
import app.kopou.keyboard.core.text.detectScript
import kotlinx.serialization.json.Json
import kotlin.test.assertContains
import kotlin.test.assertNotNull
import kotlin.test.assertNull

private val languageData = loadLanguageData(generatedAssetReader)

/** The real keyboard and dictionary between a fake touch screen and a fake editor, open on a field. */
internal class KeyboardDriver(
    layout: LayoutId = LayoutId.PHONETIC,
    settings: Settings = Settings(),
    glyphChecker: GlyphChecker = GlyphChecker { true },
) {
    val scheduler = FakeTaskScheduler()
    val keyValueStore = FakeKeyValueStore().apply { setString(SETTINGS_KEY, Json.encodeToString(settings)) }
    private val store = SharedStore { keyValueStore }
    private val data = KeyboardData(store, scheduler) { words, hidden ->
        DictionarySuggester(languageData, words, hidden)
    }
    private val resources = KeyboardResources(generatedAssetReader, scheduler, data, glyphChecker)

    /** The app's side of the store. */
    val hiddenWords = HiddenWordRepository(store)
    val userWords = UserWordRepository(store, hiddenWords)

    val host = FakeKeyboardHost(FakeEditor())
    val controller = KeyboardController(layout, resources, PHONE, host, host)
    val screen = FakeTouchScreen(scheduler, controller::handlePointerEvent)

    val editor get() = host.editor
    val scene get() = controller.scene
    val effects get() = controller.effects
    val suggestions get() = scene.suggestionSlots.map { it.suggestion.text }
    val menuLabels get() = effects.menu?.popup?.cells.orEmpty().map { it.item.label }

    init {
        openField()
        controller.measureHeight(PHONE.widthPixels)
    }

    fun openField(newEditor: FakeEditor = FakeEditor(), inputType: Int = MULTILINE_TEXT, imeOptions: Int = 0) {
        controller.finishInputView()
        controller.finishInput()
        host.editor = newEditor.apply { onSelectionUpdate = controller::updateSelection }
        controller.startInput(editor.createFieldInfo(inputType, imeOptions), isRestart = false)
        controller.startInputView()
        scheduler.runUntilIdle()
    }

    fun changeDisplay(display: DisplayConfiguration) {
        controller.updateDisplay(display)
        controller.measureHeight(display.widthPixels)
    }

    fun changeSettings(settings: Settings) {
        keyValueStore.setString(SETTINGS_KEY, Json.encodeToString(settings))
        store.reportChange(SETTINGS_KEY)
        scheduler.runUntilIdle()
    }

    fun addUserWord(word: String, latin: String? = null) {
        assertNull(userWords.addWord(word, detectScript(word), latin))
        scheduler.runUntilIdle()
    }

    fun findKey(text: String) = scene.keyGrid.keys.first { it.key.text == text }.bounds.center

    fun findKey(action: KeyAction) = scene.keyGrid.keys.first { it.key.action == action }.bounds.center

    fun findSuggestion(text: String): Point {
        assertContains(suggestions, text)
        return scene.suggestionSlots[suggestions.indexOf(text)].bounds.center
    }

    fun findMenuItem(label: String): Point {
        assertContains(menuLabels, label)
        return effects.menu!!.popup.cells[menuLabels.indexOf(label)].bounds.center
    }

    fun tapKey(text: String) = screen.tapAt(findKey(text))

    fun tapKey(action: KeyAction) = screen.tapAt(findKey(action))

    fun tapSuggestion(text: String) = screen.tapAt(findSuggestion(text))

    fun doubleTapShift() {
        screen.tapAt(findKey(KeyAction.SHIFT), pauseMillis = 100)
        tapKey(KeyAction.SHIFT)
    }

    /** Taps the key of each character, after shift when the key is on the other letter page. */
    fun typeText(text: String) {
        for (character in text.map(Char::toString)) {
            if (character == " ") {
                tapKey(KeyAction.SPACE)
            } else {
                if (scene.keyGrid.keys.none { it.key.text == character }) tapKey(KeyAction.SHIFT)
                tapKey(character)
            }
        }
    }

    fun chooseAlternative(keyCenter: Point, text: String) {
        screen.holdAt(keyCenter)
        screen.moveTo(effects.alternatives!!.cells.first { it.item.text == text }.bounds.center)
        screen.releasePointer()
    }

    fun openMenu(suggestion: String) {
        screen.holdAt(findSuggestion(suggestion))
        screen.releasePointer()
    }

    fun chooseMenuItem(suggestion: String, label: String) {
        openMenu(suggestion)
        screen.tapAt(findMenuItem(label))
    }

    fun waitUntilNoticeEnds() = scheduler.advanceTime(resources.assets.theme.timings.noticeMillis)

    fun openEmojiPanel(): EmojiPanel {
        screen.holdAt(findKey(","))
        screen.releasePointer()
        paintFrame()
        scheduler.runUntilIdle()
        return assertNotNull(scene.emojiPanel)
    }

    fun paintFrame() = RecordingCanvas().also(controller::paintKeyboard)
}
