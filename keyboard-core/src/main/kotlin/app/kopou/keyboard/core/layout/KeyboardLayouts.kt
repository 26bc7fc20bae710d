package app.kopou.keyboard.core.layout

import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

@Serializable
enum class KeyAction {
    /** Passes through the typing rules, so `.` can become । and `1` can become ১. */
    @SerialName("text")
    TEXT,

    /** Is inserted unchanged. */
    @SerialName("literal")
    LITERAL,

    @SerialName("shift")
    SHIFT,

    @SerialName("backspace")
    BACKSPACE,

    @SerialName("space")
    SPACE,

    @SerialName("enter")
    ENTER,

    @SerialName("mode")
    MODE,

    @SerialName("globe")
    GLOBE,

    @SerialName("letters")
    LETTERS,

    @SerialName("symbols")
    SYMBOLS,

    @SerialName("moreSymbols")
    MORE_SYMBOLS,

    @SerialName("emoji")
    EMOJI,
}

@Serializable
enum class KeyAppearance {
    @SerialName("letter")
    LETTER,

    @SerialName("function")
    FUNCTION,

    @SerialName("accent")
    ACCENT,
}

@Serializable
data class Key(
    val action: KeyAction = KeyAction.TEXT,
    /** The output of a text or literal key; otherwise empty. */
    val text: String = "",
    /** Empty when the key shows an icon, the mode or the layout name. */
    val label: String = text,
    val appearance: KeyAppearance = KeyAppearance.LETTER,
    /** A weight within the row. */
    val width: Float = 1f,
    /** The long-press popup. The first one is the corner hint. */
    val alternatives: List<Key> = emptyList(),
)

/** [indent] is the weight of the empty space at each end. */
class LayoutRow(val indent: Float, val keys: List<Key>)

/** [SHIFTED] replaces [LETTERS] while shift is on; it is page 2 of Simple. */
enum class PageId(val id: String) {
    LETTERS("letters"),
    SHIFTED("shifted"),
    SYMBOLS("symbols"),
    MORE_SYMBOLS("moreSymbols"),
}

/** Selects the bottom row. */
enum class PageVariant(val id: String) { TEXT("text"), EMAIL("email"), URI("uri") }

enum class KeypadId(val id: String) { NUMBER("number"), PHONE("phone"), DATE("date") }

data class PageQuery(
    val layout: LayoutId,
    val mode: Script,
    val page: PageId,
    val variant: PageVariant,
    val digitScript: Script,
    val isTablet: Boolean,
)

@Serializable
class PackedRow(val indent: Float, val keyIndexes: List<Int>)

/** keyboardLayouts.json. [pages] holds row indexes by page name. */
@Serializable
class PackedLayouts(val keys: List<Key>, val rows: List<PackedRow>, val pages: Map<String, List<Int>>)

/** Looks up pages that the asset build has already resolved. */
class KeyboardLayouts(packed: PackedLayouts) {
    private val rows = packed.rows.map { row -> LayoutRow(row.indent, row.keyIndexes.map(packed.keys::get)) }
    private val pages = packed.pages

    fun getPage(query: PageQuery): List<LayoutRow> = with(query) {
        val formFactor = if (isTablet) "tablet" else "phone"
        getRows("${layout.id}/${mode.id}/${page.id}/${variant.id}/${digitScript.id}/$formFactor")
    }

    fun getKeypad(keypad: KeypadId): List<LayoutRow> = getRows(keypad.id)

    /** Returns the keys under the emoji panel. */
    fun getEmojiPage(mode: Script): List<LayoutRow> = getRows("emoji/${mode.id}")

    private fun getRows(pageName: String): List<LayoutRow> = pages.getValue(pageName).map(rows::get)
}
