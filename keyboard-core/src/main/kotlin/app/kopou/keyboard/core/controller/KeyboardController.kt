package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.accessibility.AccessibilityNode
import app.kopou.keyboard.core.accessibility.NodeBuilder
import app.kopou.keyboard.core.accessibility.getKeyName
import app.kopou.keyboard.core.editor.EditorSelection
import app.kopou.keyboard.core.editor.FieldInfo
import app.kopou.keyboard.core.layout.ArgbColor
import app.kopou.keyboard.core.layout.DisplayConfiguration
import app.kopou.keyboard.core.layout.Key
import app.kopou.keyboard.core.layout.Point
import app.kopou.keyboard.core.layout.SystemInsets
import app.kopou.keyboard.core.layout.Viewport
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.paint.KeyboardCanvas
import app.kopou.keyboard.core.paint.KeyboardPainter
import app.kopou.keyboard.core.scene.KeyboardScene
import app.kopou.keyboard.core.scene.KeyboardStyle
import app.kopou.keyboard.core.scene.Notice
import app.kopou.keyboard.core.session.KeyboardSession
import app.kopou.keyboard.core.touch.FeedbackPlayer
import app.kopou.keyboard.core.touch.PointerEvent
import app.kopou.keyboard.core.touch.TouchEffects
import app.kopou.keyboard.core.touch.TouchFeedback
import app.kopou.keyboard.core.touch.TouchTracker
import kotlin.math.roundToInt

/**
 * The whole keyboard, as an Android service and its view see it. The service owns one instance, which survives
 * the recreation of the view. Call it on the main thread.
 */
class KeyboardController(
    private val layout: LayoutId,
    resources: KeyboardResources,
    display: DisplayConfiguration,
    private val host: KeyboardHost,
    feedbackPlayer: FeedbackPlayer,
) {
    private val data = resources.data
    private var viewport = Viewport(display, (display.screenWidthDp * display.density).roundToInt(), SystemInsets())
    private var cachedScene: KeyboardScene? = null
    private var cachedNodes: List<AccessibilityNode>? = null
    private var measuredHeight = 0

    /** Null while the keyboard is hidden. */
    private var reportedMode: Script? = null

    private val session = KeyboardSession(
        layout = layout,
        transliterator = resources.transliterator,
        getConnection = host::getEditorConnection,
        settings = data.settings,
        suggester = data.suggester,
        onUserWordChosen = data::recordUse,
    )
    private val sceneBuilder: SceneBuilder = SceneBuilder(resources, session, ::invalidateScene)
    private val wordActions: WordActions = WordActions(resources, { style.strings }, ::handleNoticeChange)
    private val commands: CommandDispatcher = CommandDispatcher(session, host, wordActions, ::handleStateChange)
    private val touchTracker: TouchTracker = TouchTracker(
        commands = commands,
        feedback = TouchFeedback(feedbackPlayer, session::settings),
        timings = resources.assets.theme.timings,
        scheduler = resources.scheduler,
        getScene = ::scene,
        onEffectsChanged = ::handleStateChange,
    )
    private val painter = KeyboardPainter()
    private val dataSubscription = data.subscribe(::handleDataChange)

    private val style: KeyboardStyle get() = sceneBuilder.getStyle(viewport)
    private val viewHeight: Int get() = style.frame.viewBounds.height.toInt()

    internal val effects: TouchEffects get() = touchTracker.effects

    internal val scene: KeyboardScene
        get() = cachedScene ?: sceneBuilder.buildScene(viewport, commands.page, wordActions.notice, effects.isShiftHeld)
            .also { cachedScene = it }

    /** For the navigation bar under the keyboard. */
    val backgroundColor: ArgbColor get() = style.colors.background
    val isDarkTheme: Boolean get() = isDarkTheme(session.settings, viewport.display)

    /** For `onStartInput`. */
    fun startInput(field: FieldInfo, isRestart: Boolean) {
        if (!isRestart) data.refreshSettings()
        val previousKind = session.policy.kind
        session.startInput(field, isRestart)
        // Some apps restart input after each edit, which must not drop the other thumb's key or stop backspace.
        if (isRestart && session.policy.kind == previousKind) touchTracker.closeMenu() else resetInteraction()
        handleStateChange()
    }

    /** For `onStartInputView`. */
    fun startInputView() {
        data.refreshSuggester()
        reportActiveKeyboard()
    }

    /** For `onFinishInputView`. */
    fun finishInputView() {
        reportedMode = null
        session.commitComposition()
        resetInteraction()
        handleStateChange()
    }

    /** For `onFinishInput`. */
    fun finishInput() {
        session.finishInput()
        resetInteraction()
        handleStateChange()
    }

    /** For `onUpdateSelection`. */
    fun updateSelection(selection: EditorSelection) {
        session.updateSelection(selection)
        handleStateChange()
    }

    /** Call before passing a hardware key event on to the editor. */
    fun handleHardwareKey() {
        session.handleHardwareKey()
        handleStateChange()
    }

    /** For `onConfigurationChanged`, before the call to the superclass. */
    fun updateDisplay(display: DisplayConfiguration) {
        if (display == viewport.display) return
        session.commitComposition()
        updateViewport(viewport.copy(display = display))
        requestLayoutIfResized()
    }

    /** For `onApplyWindowInsets`. */
    fun updateInsets(insets: SystemInsets) {
        updateViewport(viewport.copy(insets = insets))
        requestLayoutIfResized()
    }

    /** For `onMeasure`. Returns the view's height in pixels, which includes the bottom inset. */
    fun measureHeight(widthPixels: Int): Int {
        if (widthPixels > 0) updateViewport(viewport.copy(widthPixels = widthPixels))
        measuredHeight = viewHeight
        return measuredHeight
    }

    /** For `onTouchEvent`. */
    fun handlePointerEvent(event: PointerEvent): Unit = touchTracker.handleEvent(event)

    /** For `onDraw`. */
    fun paintKeyboard(canvas: KeyboardCanvas): Unit = painter.paintScene(canvas, scene, effects)

    /** For `getVisibleVirtualViews`. */
    fun getAccessibilityNodes(): List<AccessibilityNode> = cachedNodes
        ?: NodeBuilder(scene, commands, ::announcePage).buildNodes(effects, touchTracker::closeMenu)
            .also { cachedNodes = it }

    /** Returns null for a node that has left the screen, which TalkBack can still ask for. */
    fun findAccessibilityNode(id: Int): AccessibilityNode? = getAccessibilityNodes().find { it.id == id }

    /** For `getVirtualViewAt`. */
    fun findAccessibilityNodeAt(x: Float, y: Float): AccessibilityNode? =
        getAccessibilityNodes().find { Point(x, y) in it.bounds }

    /** For `onDestroy`. */
    fun dispose() {
        dataSubscription.unsubscribe()
        resetInteraction()
    }

    private fun resetInteraction() {
        commands.page = OpenPage.LETTERS
        cancelGestures()
        wordActions.clearNotice()
    }

    private fun cancelGestures() {
        touchTracker.closeMenu()
        touchTracker.cancelTouches()
        sceneBuilder.stopEmojiFling()
    }

    private fun updateViewport(newViewport: Viewport) {
        if (newViewport != viewport) applyStyleChange { viewport = newViewport }
    }

    private fun handleDataChange() {
        session.suggester = data.suggester
        applyStyleChange { session.settings = data.settings }
        requestLayoutIfResized()
    }

    /** Gestures and popups hold bounds, which a new frame makes obsolete. */
    private fun applyStyleChange(change: () -> Unit) {
        val previousFrame = style.frame
        change()
        if (style.frame != previousFrame) cancelGestures()
        handleStateChange()
    }

    private fun requestLayoutIfResized() {
        if (viewHeight != measuredHeight) host.requestLayout()
    }

    /** TalkBack does not report that the keys have changed. */
    private fun announcePage(pageKey: Key) {
        host.announceText(getKeyName(pageKey, scene.keyStatus, style.strings))
    }

    private fun handleNoticeChange(notice: Notice?) {
        notice?.let { host.announceText(it.text) }
        handleStateChange()
    }

    private fun handleStateChange() {
        invalidateScene()
        val menu = effects.menu
        if (menu != null && menu.slot !in scene.suggestionSlots) touchTracker.closeMenu()
        if (reportedMode != null && reportedMode != session.mode) {
            reportActiveKeyboard()
            host.announceText(style.strings.modeNames.getValue(session.mode))
        }
    }

    private fun reportActiveKeyboard() {
        reportedMode = session.mode
        host.reportActiveKeyboard(layout, session.mode)
    }

    /** The scene is rebuilt on its next use, so that several changes in one frame cost one suggestion query. */
    private fun invalidateScene() {
        cachedScene = null
        cachedNodes = null
        host.invalidateView()
        host.invalidateAccessibilityNodes()
    }
}
