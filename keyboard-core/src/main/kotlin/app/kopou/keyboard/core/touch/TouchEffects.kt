package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.Popup
import app.kopou.keyboard.core.layout.PositionedKey
import app.kopou.keyboard.core.scene.MenuItem
import app.kopou.keyboard.core.scene.SuggestionSlot

/** The menu of the suggestion in [slot]. It stays open after the finger lifts. */
data class HoldMenu(val slot: SuggestionSlot, val popup: Popup<MenuItem>)

/** What the current touches add to the scene. */
data class TouchEffects(
    val pressedKeys: List<PositionedKey> = emptyList(),
    /** The bounds of the pressed suggestion or emoji. */
    val highlight: Bounds? = null,
    val alternatives: Popup<Key>? = null,
    val menu: HoldMenu? = null,
    val isShiftHeld: Boolean = false,
)
