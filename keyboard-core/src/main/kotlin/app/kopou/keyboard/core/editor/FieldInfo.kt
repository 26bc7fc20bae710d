package app.kopou.keyboard.core.editor

/** The values of Android's EditorInfo, unchanged. */
data class FieldInfo(
    val inputType: Int,
    val imeOptions: Int = 0,
    val actionId: Int = 0,
    val actionLabel: String? = null,
    val initialSelectionStart: Int = NO_OFFSET,
    val initialSelectionEnd: Int = NO_OFFSET,
)

/** Values of android.text.InputType. Each variation includes its class. */
object InputTypes {
    const val NULL = 0
    const val CLASS_MASK = 0xF
    const val CLASS_AND_VARIATION_MASK = 0xFFF

    const val TEXT = 0x1
    const val NUMBER = 0x2
    const val PHONE = 0x3
    const val DATE_TIME = 0x4

    const val URI = 0x11
    const val EMAIL = 0x21
    const val WEB_EMAIL = 0xD1
    const val PASSWORD = 0x81
    const val VISIBLE_PASSWORD = 0x91
    const val WEB_PASSWORD = 0xE1
    const val NUMBER_PASSWORD = 0x12

    const val FLAG_CAP_CHARACTERS = 0x1000
    const val FLAG_CAP_WORDS = 0x2000
    const val FLAG_CAP_SENTENCES = 0x4000
    const val FLAG_MULTI_LINE = 0x20000
    const val FLAG_NO_SUGGESTIONS = 0x80000
}

/** Values of EditorInfo.imeOptions. */
object ImeOptions {
    const val ACTION_MASK = 0xFF
    const val FLAG_NO_PERSONALIZED_LEARNING = 0x1000000
    const val FLAG_NO_ENTER_ACTION = 0x40000000
    const val FLAG_FORCE_ASCII = 0x80000000.toInt()
}
