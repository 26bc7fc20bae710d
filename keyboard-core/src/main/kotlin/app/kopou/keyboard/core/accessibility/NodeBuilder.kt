package app.kopou.keyboard.core.accessibility

import app.kopou.keyboard.core.emoji.EmojiPanel
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.Popup
import app.kopou.keyboard.core.scene.KeyboardCommands
import app.kopou.keyboard.core.scene.KeyboardScene
import app.kopou.keyboard.core.scene.MenuItem
import app.kopou.keyboard.core.scene.createMenuItems
import app.kopou.keyboard.core.touch.TouchEffects

// The first node ID of each group.
private const val KEY_IDS = 0
private const val SUGGESTION_IDS = 100
private const val POPUP_CELL_IDS = 200
private const val EMOJI_TAB_IDS = 300
private const val EMOJI_IDS = 1000
private const val CLOSE_MENU_ID = 299

/** Describes a scene to TalkBack. Whatever needs a long press or a slide is also a custom action. */
class NodeBuilder(private val scene: KeyboardScene, private val commands: KeyboardCommands) {
    private val strings = scene.style.strings

    /** Returns nodes in reading order. Where two overlap, the first is on top. An open popup hides the rest. */
    fun buildNodes(effects: TouchEffects, closeMenu: () -> Unit): List<AccessibilityNode> = when {
        effects.menu != null -> buildMenuNodes(effects.menu.popup, closeMenu)
        effects.alternatives != null -> buildAlternativeNodes(effects.alternatives)
        scene.emojiPanel != null -> buildTabNodes(scene.emojiPanel) + buildEmojiNodes(scene.emojiPanel) +
            buildKeyNodes()
        else -> buildSuggestionNodes() + buildKeyNodes()
    }

    private fun getName(key: Key): String = scene.emojiPanel?.catalog?.names?.get(scene.style.language)?.get(key.text)
        ?: getKeyName(key, scene.keyStatus, strings)

    private fun createKeyNode(id: Int, key: Key, bounds: Bounds, extraCommands: List<NodeCommand>): AccessibilityNode {
        val alternatives = key.alternatives.map { NodeCommand(getName(it)) { commands.pressKey(it) } }
        return AccessibilityNode(
            id,
            bounds,
            getName(key),
            isTextEntryKey = true,
            commands =
            alternatives + extraCommands,
        ) {
            commands.pressKey(key)
        }
    }

    /** IDs count from the last key, so that focus stays on a bottom-row key that changes the page. */
    private fun buildKeyNodes(): List<AccessibilityNode> = scene.keyGrid.keys.mapIndexed { index, positionedKey ->
        val command = when (positionedKey.key.action) {
            KeyAction.SHIFT -> NodeCommand(strings.keyNames.lockShift, commands::lockShift)
            KeyAction.GLOBE -> NodeCommand(strings.keyNames.chooseKeyboard, commands::showKeyboardPicker)
            else -> null
        }
        val id = KEY_IDS + scene.keyGrid.keys.lastIndex - index
        createKeyNode(id, positionedKey.key, positionedKey.touchBounds, listOfNotNull(command))
    }

    private fun buildSuggestionNodes(): List<AccessibilityNode> = scene.suggestionSlots.mapIndexed {
            index,
            (suggestion, bounds),
        ->
        val menuItems = createMenuItems(suggestion, commands.getHoldActions(suggestion), scene.style)
        AccessibilityNode(
            id = SUGGESTION_IDS + index,
            bounds = bounds,
            name = getSuggestionName(suggestion, strings.suggestionNames),
            commands = menuItems.map { item -> NodeCommand(item.label) { commands.performHoldAction(item.action) } },
            onClick = { commands.chooseSuggestion(suggestion) },
        )
    }

    private fun buildAlternativeNodes(popup: Popup<Key>): List<AccessibilityNode> =
        popup.cells.mapIndexed { index, (key, bounds) ->
            createKeyNode(POPUP_CELL_IDS + index, key, bounds, emptyList())
        }

    private fun buildMenuNodes(popup: Popup<MenuItem>, closeMenu: () -> Unit): List<AccessibilityNode> {
        val itemNodes = popup.cells.mapIndexed { index, (item, bounds) ->
            AccessibilityNode(POPUP_CELL_IDS + index, bounds, item.label) {
                closeMenu()
                commands.performHoldAction(item.action)
            }
        }
        return itemNodes +
            AccessibilityNode(CLOSE_MENU_ID, scene.frame.contentBounds, strings.menu.close, onClick = closeMenu)
    }

    private fun buildTabNodes(panel: EmojiPanel): List<AccessibilityNode> = panel.sections.mapIndexed {
            index,
            section,
        ->
        AccessibilityNode(
            id = EMOJI_TAB_IDS + index,
            bounds = section.tabBounds,
            name = strings.emojiCategories.getValue(section.category.id),
            isSelected = section === panel.selectedSection,
            onClick = { panel.scrollToSection(section) },
        )
    }

    private fun buildEmojiNodes(panel: EmojiPanel): List<AccessibilityNode> {
        val scroller = panel.scroller
        val scrollCommands = listOfNotNull(
            NodeCommand(strings.emoji.scrollForward) { scroller.scrollTo(scroller.offset + panel.bounds.height) }
                .takeIf { scroller.offset < scroller.maxOffset },
            NodeCommand(strings.emoji.scrollBackward) { scroller.scrollTo(scroller.offset - panel.bounds.height) }
                .takeIf { scroller.offset > 0 },
        )
        return panel.visibleCells.map { cell ->
            val bounds = panel.toViewBounds(cell.bounds)
            val visibleBounds = bounds.copy(
                top = maxOf(bounds.top, panel.bounds.top),
                bottom = minOf(bounds.bottom, panel.bounds.bottom),
            )
            createKeyNode(EMOJI_IDS + cell.index, cell.key, visibleBounds, scrollCommands)
        }
    }
}
