package app.kopou.keyboard.core.touch

import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.KeyboardTimings
import app.kopou.keyboard.core.platform.ScheduledTask
import app.kopou.keyboard.core.platform.TaskScheduler
import app.kopou.keyboard.core.scene.KeyboardCommands
import app.kopou.keyboard.core.scene.KeyboardScene
import app.kopou.keyboard.core.session.ShiftMode

private const val DOUBLE_TAP_MILLIS = 300

/** Gives each finger a gesture, and calls [onEffectsChanged] when the touches need a repaint. */
class TouchTracker(
    commands: KeyboardCommands,
    private val feedback: TouchFeedback,
    timings: KeyboardTimings,
    private val scheduler: TaskScheduler,
    getScene: () -> KeyboardScene,
    private val onEffectsChanged: () -> Unit,
) {
    private val context = GestureContext(commands, feedback, timings, getScene)
    private val touchesByPointerId = LinkedHashMap<Int, Touch>()

    /** Set only while the latest touch is one that could be the first of a double tap on shift. */
    private var shiftTapMillis: Long? = null

    var effects: TouchEffects = TouchEffects()
        private set

    fun handleEvent(event: PointerEvent) {
        val pointer = event.pointers[event.actionIndex]
        when (event.actionMasked) {
            PointerActions.DOWN -> {
                // Any touch that remains has lost its up event.
                cancelTouches()
                startTouch(pointer, event.eventTimeMillis)
            }
            PointerActions.POINTER_DOWN -> startTouch(pointer, event.eventTimeMillis)
            PointerActions.MOVE -> event.pointers.forEach { moveTouch(it, event.eventTimeMillis) }
            PointerActions.UP, PointerActions.POINTER_UP -> {
                moveTouch(pointer, event.eventTimeMillis)
                touchesByPointerId.remove(pointer.id)?.release()
            }
            PointerActions.CANCEL -> cancelTouches()
        }
        updateEffects()
    }

    /** Ends every touch without typing anything. */
    fun cancelTouches() {
        touchesByPointerId.values.forEach(Touch::cancel)
        touchesByPointerId.clear()
        updateEffects()
    }

    fun closeMenu() {
        context.menu = null
        updateEffects()
    }

    private fun moveTouch(pointer: Pointer, timeMillis: Long) {
        touchesByPointerId[pointer.id]?.moveTo(pointer.position, timeMillis)
    }

    private fun startTouch(pointer: Pointer, timeMillis: Long) {
        // Releasing the earlier keys now keeps two thumbs in order, and the new touch sees the page that they leave.
        touchesByPointerId.values.filter { it.gesture !is ShiftGesture }.forEach(Touch::release)
        val touch = Touch(context, pointer.position, timeMillis, ::scheduleTask)
        touchesByPointerId[pointer.id] = touch
        val followsShiftTap = shiftTapMillis?.let { timeMillis - it <= DOUBLE_TAP_MILLIS } ?: false
        val wasShiftLocked = context.scene.keyStatus.shift == ShiftMode.LOCK
        val gesture = createGesture(touch, followsShiftTap)
        shiftTapMillis = timeMillis.takeIf { gesture is ShiftGesture && !followsShiftTap && !wasShiftLocked }
        if (gesture !is MenuGesture) context.menu = null
        // An emoji gives its feedback on release, since the touch may become a scroll.
        if (gesture != IdleGesture && gesture !is EmojiGesture) {
            feedback.playPress(gesture.pressedKey?.key?.action ?: KeyAction.TEXT)
        }
        touch.startGesture(gesture)
    }

    private fun createGesture(touch: Touch, followsShiftTap: Boolean): Gesture {
        val scene = context.scene
        val menu = context.menu
        val panel = scene.emojiPanel
        val position = touch.position
        return when {
            menu != null -> MenuGesture(touch).takeIf { position in menu.popup.bounds }
            position in scene.keyGrid.bounds -> createKeyGesture(touch, followsShiftTap)
            panel == null -> scene.suggestionSlots.find { position in it.bounds }?.let { SuggestionGesture(touch, it) }
            position in panel.bounds -> EmojiGesture(touch, panel)
            else -> panel.sections.find { position in it.tabBounds }?.let { EmojiTabGesture(panel, it) }
        } ?: IdleGesture
    }

    private fun createKeyGesture(touch: Touch, followsShiftTap: Boolean): Gesture {
        val key = context.scene.keyGrid.findNearestKey(touch.position)
        return when (key.key.action) {
            KeyAction.SHIFT -> ShiftGesture(touch, key, isDoubleTap = followsShiftTap)
            KeyAction.BACKSPACE -> BackspaceGesture(touch, key)
            KeyAction.SPACE -> SpaceGesture(touch, key)
            else -> KeyGesture(touch, key)
        }
    }

    private fun scheduleTask(delayMillis: Long, task: () -> Unit): ScheduledTask =
        scheduler.runOnMainThread(delayMillis) {
            task()
            updateEffects()
        }

    private fun updateEffects() {
        val gestures = touchesByPointerId.values.map { it.gesture }
        val selectedMenuCell = gestures.firstNotNullOfOrNull { (it as? MenuGesture)?.selectedCell }
        val newEffects = TouchEffects(
            pressedKeys = gestures.mapNotNull { it.pressedKey },
            highlight = gestures.firstNotNullOfOrNull { it.highlight },
            alternatives = gestures.firstNotNullOfOrNull { it.alternatives },
            menu = context.menu?.let { it.copy(popup = it.popup.copy(selectedCell = selectedMenuCell)) },
            isShiftHeld = gestures.any { it is ShiftGesture && it.holdsShift },
        )
        if (newEffects == effects) return
        effects = newEffects
        onEffectsChanged()
    }
}
