package app.kopou.keyboard.core.accessibility

import app.kopou.keyboard.core.emoji.EmojiPanel
import app.kopou.keyboard.core.layout.Bounds
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.KeyAction
import app.kopou.keyboard.core.layout.Popup
import app.kopou.keyboard.core.scene.KeyboardCommands
import app.kopou.keyboard.core.scene.KeyboardScene
import app.kopou.keyboard.core.scene.MenuItem
import app.kopou.keyboard.core.scene.SuggestionSlot
import app.kopou.keyboard.core.scene.createMenuItems
import app.kopou.keyboard.core.touch.TouchEffects

private const val FIRST_KEY_ID = 0
private const val FIRST_SUGGESTION_ID = 100
private const val FIRST_POPUP_CELL_ID = 200
private const val CLOSE_MENU_ID = 299
private const val FIRST_EMOJI_TAB_ID = 300
private const val FIRST_EMOJI_ID = 1000

private val PAGE_ACTIONS =
    setOf(KeyAction.SHIFT, KeyAction.LETTERS, KeyAction.SYMBOLS, KeyAction.MORE_SYMBOLS, KeyAction.EMOJI)

/** Describes a scene to TalkBack. Whatever needs a long press or a slide is also a custom action. */
class NodeBuilder(
    private val scene: KeyboardScene,
    private val commands: KeyboardCommands,
    private val onPageKeyPressed: (Key) -> Unit,
) {
    private val strings = scene.style.strings

    /** Returns nodes in reading order. Where two overlap, the first is on top. An open popup hides the rest. */
    fun buildNodes(effects: TouchEffects, closeMenu: () -> Unit): List<AccessibilityNode> = when {
        effects.menu != null -> buildMenuNodes(effects.menu.popup, closeMenu)
        effects.alternatives != null -> buildAlternativeNodes(effects.alternatives)
        scene.emojiPanel != null ->
            buildTabNodes(scene.emojiPanel) + buildEmojiNodes(scene.emojiPanel) + buildKeyNodes()
        else -> scene.suggestionSlots.mapIndexed(::createSuggestionNode) + buildKeyNodes()
    }

    private fun getSpokenName(key: Key): String {
        val emojiNames = scene.emojiPanel?.catalog?.names?.get(scene.style.language)
        return emojiNames?.get(key.text) ?: getKeyName(key, scene.keyStatus, strings)
    }

    private fun pressKey(key: Key) {
        commands.pressKey(key)
        if (key.action in PAGE_ACTIONS) onPageKeyPressed(key)
    }

    private fun createKeyNode(id: Int, key: Key, bounds: Bounds, extraCommands: List<NodeCommand>): AccessibilityNode =
        AccessibilityNode(
            id = id,
            bounds = bounds,
            name = getSpokenName(key),
            isTextEntryKey = true,
            commands = key.alternatives.map { NodeCommand(getSpokenName(it)) { pressKey(it) } } + extraCommands,
            onClick = { pressKey(key) },
        )

    /** IDs count from the last key, so that focus stays on a bottom-row key that changes the page. */
    private fun buildKeyNodes(): List<AccessibilityNode> = scene.keyGrid.keys.mapIndexed { index, positionedKey ->
        val command = when (positionedKey.key.action) {
            KeyAction.SHIFT -> NodeCommand(strings.keyNames.lockShift, commands::lockShift)
            KeyAction.GLOBE -> NodeCommand(strings.keyNames.chooseKeyboard, commands::showKeyboardPicker)
            else -> null
        }
        val id = FIRST_KEY_ID + scene.keyGrid.keys.lastIndex - index
        createKeyNode(id, positionedKey.key, positionedKey.touchBounds, listOfNotNull(command))
    }

    private fun createSuggestionNode(index: Int, slot: SuggestionSlot): AccessibilityNode {
        val suggestion = slot.suggestion
        val menuItems = createMenuItems(suggestion, commands.getHoldActions(suggestion), scene.style)
        return AccessibilityNode(
            id = FIRST_SUGGESTION_ID + index,
            bounds = slot.bounds,
            name = getSuggestionName(suggestion, strings.suggestionNames),
            commands = menuItems.map { item -> NodeCommand(item.label) { commands.performHoldAction(item.action) } },
            onClick = { commands.chooseSuggestion(suggestion) },
        )
    }

    private fun buildAlternativeNodes(popup: Popup<Key>): List<AccessibilityNode> =
        popup.cells.mapIndexed { index, (key, bounds) ->
            createKeyNode(FIRST_POPUP_CELL_ID + index, key, bounds, emptyList())
        }

    private fun buildMenuNodes(popup: Popup<MenuItem>, closeMenu: () -> Unit): List<AccessibilityNode> {
        val itemNodes = popup.cells.mapIndexed { index, (item, bounds) ->
            AccessibilityNode(FIRST_POPUP_CELL_ID + index, bounds, item.label) {
                closeMenu()
                commands.performHoldAction(item.action)
            }
        }
        return itemNodes +
            AccessibilityNode(CLOSE_MENU_ID, scene.frame.contentBounds, strings.menu.close, onClick = closeMenu)
    }

    private fun buildTabNodes(panel: EmojiPanel): List<AccessibilityNode> =
        panel.sections.mapIndexed { index, section ->
            AccessibilityNode(
                id = FIRST_EMOJI_TAB_ID + index,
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
            createKeyNode(FIRST_EMOJI_ID + cell.index, cell.key, visibleBounds, scrollCommands)
        }
    }
}
