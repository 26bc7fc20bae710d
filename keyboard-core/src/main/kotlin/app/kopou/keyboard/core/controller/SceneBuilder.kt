package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.editor.FieldKind
import app.kopou.keyboard.core.emoji.EmojiPanel
import app.kopou.keyboard.core.emoji.getEmojiKeyRowBounds
import app.kopou.keyboard.core.layout.KeyGrid
import app.kopou.keyboard.core.layout.KeyboardFrame
import app.kopou.keyboard.core.layout.KeypadId
import app.kopou.keyboard.core.layout.LayoutRow
import app.kopou.keyboard.core.layout.LruCache
import app.kopou.keyboard.core.layout.PageId
import app.kopou.keyboard.core.layout.PageQuery
import app.kopou.keyboard.core.layout.PageVariant
import app.kopou.keyboard.core.layout.Viewport
import app.kopou.keyboard.core.model.Settings
import app.kopou.keyboard.core.scene.KeyStatus
import app.kopou.keyboard.core.scene.KeyboardScene
import app.kopou.keyboard.core.scene.KeyboardStyle
import app.kopou.keyboard.core.scene.Notice
import app.kopou.keyboard.core.session.KeyboardSession
import app.kopou.keyboard.core.session.ShiftMode

/** Four pages in each of the two modes, a keypad and the emoji page. */
private const val CACHED_GRID_COUNT = 10

/** Turns the session's state into a scene, and reuses the geometry that has not changed. */
internal class SceneBuilder(
    private val resources: KeyboardResources,
    private val session: KeyboardSession,
    private val onEmojiPanelChanged: () -> Unit,
) {
    private val layouts = resources.assets.layouts
    private val styles = LruCache<Pair<Viewport, Settings>, KeyboardStyle>(capacity = 1)
    private val grids = LruCache<Pair<List<LayoutRow>, KeyboardFrame>, KeyGrid>(CACHED_GRID_COUNT)
    private var emojiPanel: EmojiPanel? = null

    fun getStyle(viewport: Viewport): KeyboardStyle = styles.getOrPut(viewport to session.settings) {
        createStyle(resources.assets, session.layout, viewport, session.settings)
    }

    fun buildScene(viewport: Viewport, page: OpenPage, notice: Notice?, isShiftHeld: Boolean): KeyboardScene {
        val style = getStyle(viewport)
        val frame = style.frame
        val policy = session.policy
        val showsEmoji = page == OpenPage.EMOJI
        // The session turns shift off after one letter, but a finger that stays on the key keeps the page.
        val shift = if (isShiftHeld && session.shift == ShiftMode.OFF) ShiftMode.ONCE else session.shift
        val rows = selectRows(page, shift, viewport.display.isTablet)
        return KeyboardScene(
            style = style,
            keyGrid = grids.getOrPut(rows to frame) {
                KeyGrid(rows, if (showsEmoji) getEmojiKeyRowBounds(frame) else frame.keyAreaBounds, frame.metrics)
            },
            keyStatus = KeyStatus(session.layout, session.mode, shift, policy.enterAction),
            showsKeyPreview = policy.allowsKeyPreview && !policy.kind.isKeypad,
            suggestions = if (showsEmoji || notice != null) emptyList() else session.suggestions,
            notice = notice.takeUnless { showsEmoji },
            emojiPanel = if (showsEmoji) getEmojiPanel(frame) else null,
        )
    }

    fun stopEmojiFling() {
        emojiPanel?.scroller?.stopFling()
    }

    /** Returns null while the catalog loads. The panel keeps its scroll position until the frame changes. */
    private fun getEmojiPanel(frame: KeyboardFrame): EmojiPanel? {
        resources.emojiLoader.loadCatalog(onEmojiPanelChanged)
        val catalog = resources.emojiLoader.catalog ?: return null
        if (emojiPanel?.frame != frame) {
            stopEmojiFling()
            emojiPanel = EmojiPanel(catalog, frame, resources.scheduler, onEmojiPanelChanged)
        }
        return emojiPanel
    }

    private fun selectRows(page: OpenPage, shift: ShiftMode, isTablet: Boolean): List<LayoutRow> {
        val pageId = when (page) {
            OpenPage.EMOJI -> return layouts.getEmojiPage(session.mode)
            OpenPage.LETTERS -> if (shift == ShiftMode.OFF) PageId.LETTERS else PageId.SHIFTED
            OpenPage.SYMBOLS -> PageId.SYMBOLS
            OpenPage.MORE_SYMBOLS -> PageId.MORE_SYMBOLS
        }
        val variant = when (session.policy.kind) {
            FieldKind.NUMBER -> return layouts.getKeypad(KeypadId.NUMBER)
            FieldKind.PHONE -> return layouts.getKeypad(KeypadId.PHONE)
            FieldKind.DATE_TIME -> return layouts.getKeypad(KeypadId.DATE)
            FieldKind.TEXT -> PageVariant.TEXT
            FieldKind.EMAIL -> PageVariant.EMAIL
            FieldKind.URI -> PageVariant.URI
        }
        return layouts.getPage(
            PageQuery(session.layout, session.mode, pageId, variant, session.settings.digitScript, isTablet),
        )
    }
}
