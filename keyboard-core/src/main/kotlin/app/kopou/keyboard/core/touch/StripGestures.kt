package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.PopupCell
import app.kopou.keyboard.core.layout.positionMenu
import app.kopou.keyboard.core.scene.MenuItem
import app.kopou.keyboard.core.scene.SuggestionSlot
import app.kopou.keyboard.core.scene.createMenuItems

/** A tap chooses the suggestion, and a hold opens its menu. */
internal class SuggestionGesture(private val touch: Touch, private val slot: SuggestionSlot) : Gesture {
    private val context = touch.context

    override val highlight: Bounds = slot.bounds

    override fun onStart(): Unit = touch.startTimer(context.timings.longPressMillis, ::openMenu)

    override fun onMove() {
        if (touch.hasLeft(slot.bounds)) touch.cancel()
    }

    override fun onRelease(): Unit = context.commands.chooseSuggestion(slot.suggestion)

    private fun openMenu() {
        val scene = context.scene
        val items = createMenuItems(slot.suggestion, context.commands.getHoldActions(slot.suggestion), scene.style)
        if (items.isEmpty()) return
        context.feedback.playVibration(Vibration.LONG_PRESS)
        context.menu = HoldMenu(slot, positionMenu(items, slot.bounds, scene.frame))
        touch.startGesture(MenuGesture(touch))
    }
}

/** Performs the menu item on which the finger lifts. */
internal class MenuGesture(private val touch: Touch) : Gesture {
    private val context = touch.context

    val selectedCell: PopupCell<MenuItem>? get() = context.menu?.popup?.cells?.find { touch.position in it.bounds }

    override fun onRelease() {
        val cell = selectedCell ?: return
        context.menu = null
        context.commands.performHoldAction(cell.item.action)
    }
}
