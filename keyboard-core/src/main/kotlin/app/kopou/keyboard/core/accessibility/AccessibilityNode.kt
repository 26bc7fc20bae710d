package app.kopou.keyboard.core.accessibility

import app.kopou.keyboard.core.layout.Bounds

/** `AccessibilityNodeInfo.ACTION_CLICK`. */
const val ACTION_CLICK = 0x10

/** Android requires a non-zero top byte in a custom action ID. No resource ID has this one. */
private const val FIRST_CUSTOM_ACTION_ID = 0x7E000000

internal class NodeCommand(val label: String, val perform: () -> Unit)

data class CustomAction(val id: Int, val label: String)

/** A virtual view for `ExploreByTouchHelper`. Every node is clickable. */
class AccessibilityNode internal constructor(
    val id: Int,
    val bounds: Bounds,
    val name: String,
    /** For `setTextEntryKey`, which lets TalkBack type a key when the finger lifts from it. */
    val isTextEntryKey: Boolean = false,
    val isSelected: Boolean = false,
    private val commands: List<NodeCommand> = emptyList(),
    private val onClick: () -> Unit,
) {
    val customActions: List<CustomAction> =
        commands.mapIndexed { index, command -> CustomAction(FIRST_CUSTOM_ACTION_ID + index, command.label) }

    /** Returns false when the node has no such action. */
    fun performAction(actionId: Int): Boolean {
        val perform = when (actionId) {
            ACTION_CLICK -> onClick
            else -> commands.getOrNull(actionId - FIRST_CUSTOM_ACTION_ID)?.perform
        }
        perform?.invoke()
        return perform != null
    }
}
